import {
  acceptSitOfferContract,
  submitSitOfferContract,
  withdrawSitOfferContract,
} from '@crosspaws/domain/sit-requests/sit-offer';
import {
  closeSitRequestContract,
  createSitRequestContract,
} from '@crosspaws/domain/sit-requests/sit-request';
import { createScheduledJob } from '../core/background';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { acceptSitOffer } from './accept-sit-offer';
import { closeEndedSitRequests, closeSitRequest } from './close-sit-request';
import { createSitRequest } from './create-sit-request';
import { withdrawSitOffer } from './remove-sit-offer';
import { submitSitOffer } from './submit-sit-offer';

export function createSitRequestFunctions(getServices: ServicesProvider) {
  return {
    createSitRequest: createCallable(getServices, createSitRequestContract, createSitRequest),
    closeSitRequest: createCallable(getServices, closeSitRequestContract, closeSitRequest),
    submitSitOffer: createCallable(getServices, submitSitOfferContract, submitSitOffer),
    withdrawSitOffer: createCallable(getServices, withdrawSitOfferContract, withdrawSitOffer),
    acceptSitOffer: createCallable(getServices, acceptSitOfferContract, acceptSitOffer),
    closeEndedSitRequests: createScheduledJob(
      getServices,
      'every 60 minutes',
      closeEndedSitRequests,
    ),
  };
}
