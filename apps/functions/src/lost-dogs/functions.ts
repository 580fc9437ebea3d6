import {
  createLostReportContract,
  deleteLostReportContract,
  markReunitedContract,
  retryLostAlertContract,
  updateLostReportContract,
} from '@crosspaws/domain/lost-dogs/lost-report';
import { listNearbyReportsContract } from '@crosspaws/domain/lost-dogs/nearby-reports';
import {
  dismissSightingContract,
  reportSightingContract,
  updateSightingContract,
} from '@crosspaws/domain/lost-dogs/sighting';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { markReunited } from './mark-reunited';
import { listNearbyReports } from './nearby-reports';
import { deleteLostReport } from './remove-lost-report';
import { dismissSighting } from './remove-sighting';
import { reportSighting } from './report-sighting';
import { createLostReport, retryLostAlert, updateLostReport } from './save-lost-report';
import { updateSighting } from './update-sighting';

export function createLostDogFunctions(getServices: ServicesProvider) {
  return {
    listNearbyReports: createCallable(getServices, listNearbyReportsContract, listNearbyReports),
    createLostReport: createCallable(getServices, createLostReportContract, createLostReport),
    updateLostReport: createCallable(getServices, updateLostReportContract, updateLostReport),
    retryLostAlert: createCallable(getServices, retryLostAlertContract, retryLostAlert),
    deleteLostReport: createCallable(getServices, deleteLostReportContract, deleteLostReport),
    markReunited: createCallable(getServices, markReunitedContract, markReunited),
    reportSighting: createCallable(getServices, reportSightingContract, reportSighting),
    updateSighting: createCallable(getServices, updateSightingContract, updateSighting),
    dismissSighting: createCallable(getServices, dismissSightingContract, dismissSighting),
  };
}
