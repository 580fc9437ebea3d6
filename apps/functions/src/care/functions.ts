import { updateCareCardContract } from '@crosspaws/domain/care/care-card';
import { deleteGivenDoseContract, markDoseGivenContract } from '@crosspaws/domain/care/medication';
import { createScheduledJob } from '../core/background';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { deleteEndedCareGrants } from './care-grants';
import { deleteGivenDose, markDoseGiven } from './given-doses';
import { updateCareCard } from './update-care-card';

export function createCareFunctions(getServices: ServicesProvider) {
  return {
    updateCareCard: createCallable(getServices, updateCareCardContract, updateCareCard),
    markDoseGiven: createCallable(getServices, markDoseGivenContract, markDoseGiven),
    deleteGivenDose: createCallable(getServices, deleteGivenDoseContract, deleteGivenDose),
    deleteEndedCareGrants: createScheduledJob(
      getServices,
      'every 60 minutes',
      deleteEndedCareGrants,
    ),
  };
}
