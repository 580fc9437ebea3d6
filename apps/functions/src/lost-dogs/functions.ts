import {
  createLostReportContract,
  markReunitedContract,
  updateLostReportContract,
} from '@crosspaws/domain/lost-dogs/lost-report';
import {
  dismissSightingContract,
  reportSightingContract,
} from '@crosspaws/domain/lost-dogs/sighting';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { markReunited } from './mark-reunited';
import { dismissSighting } from './remove-sighting';
import { reportSighting } from './report-sighting';
import { createLostReport, updateLostReport } from './save-lost-report';

export function createLostDogFunctions(getServices: ServicesProvider) {
  return {
    createLostReport: createCallable(getServices, createLostReportContract, createLostReport),
    updateLostReport: createCallable(getServices, updateLostReportContract, updateLostReport),
    markReunited: createCallable(getServices, markReunitedContract, markReunited),
    reportSighting: createCallable(getServices, reportSightingContract, reportSighting),
    dismissSighting: createCallable(getServices, dismissSightingContract, dismissSighting),
  };
}
