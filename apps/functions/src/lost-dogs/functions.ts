import {
  markReunitedContract,
  saveLostReportContract,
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
import { saveLostReport } from './save-lost-report';

export function createLostDogFunctions(getServices: ServicesProvider) {
  return {
    saveLostReport: createCallable(getServices, saveLostReportContract, saveLostReport),
    markReunited: createCallable(getServices, markReunitedContract, markReunited),
    reportSighting: createCallable(getServices, reportSightingContract, reportSighting),
    dismissSighting: createCallable(getServices, dismissSightingContract, dismissSighting),
  };
}
