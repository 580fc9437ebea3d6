import {
  acceptSitOfferContract,
  confirmSitDatesContract,
  submitSitOfferContract,
  withdrawSitOfferContract,
} from '@crosspaws/domain/sit-requests/sit-offer';
import {
  closeSitRequestContract,
  createSitRequestContract,
  updateSitRequestContract,
} from '@crosspaws/domain/sit-requests/sit-request';
import { createScheduledJob } from '../core/background';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { acceptSitOffer } from './accept-sit-offer';
import { closeEndedSitRequests, closeSitRequest } from './close-sit-request';
import { confirmSitDates } from './confirm-sit-dates';
import { createSitRequest } from './create-sit-request';
import { withdrawSitOffer } from './remove-sit-offer';
import { submitSitOffer } from './submit-sit-offer';
import { updateSitRequest } from './update-sit-request';

export function createSitRequestFunctions(getServices: ServicesProvider) {
  return {
    createSitRequest: createCallable(getServices, createSitRequestContract, createSitRequest),
    updateSitRequest: createCallable(getServices, updateSitRequestContract, updateSitRequest),
    closeSitRequest: createCallable(getServices, closeSitRequestContract, closeSitRequest),
    submitSitOffer: createCallable(getServices, submitSitOfferContract, submitSitOffer),
    withdrawSitOffer: createCallable(getServices, withdrawSitOfferContract, withdrawSitOffer),
    acceptSitOffer: createCallable(getServices, acceptSitOfferContract, acceptSitOffer),
    confirmSitDates: createCallable(getServices, confirmSitDatesContract, confirmSitDates),
    closeEndedSitRequests: createScheduledJob(
      getServices,
      'every 60 minutes',
      closeEndedSitRequests,
    ),
  };
}
