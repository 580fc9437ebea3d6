import {
  answerApplicationContract,
  submitApplicationContract,
} from '@crosspaws/domain/adoption/application';
import {
  deleteListingContract,
  saveListingContract,
  setListingStatusContract,
} from '@crosspaws/domain/adoption/listing';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { answerApplication, setListingStatus } from './answer-application';
import { deleteListing } from './remove-listing';
import { saveListing } from './save-listing';
import { submitApplication } from './submit-application';

export function createAdoptionFunctions(getServices: ServicesProvider) {
  return {
    saveListing: createCallable(getServices, saveListingContract, saveListing),
    setListingStatus: createCallable(getServices, setListingStatusContract, setListingStatus),
    deleteListing: createCallable(getServices, deleteListingContract, deleteListing),
    submitApplication: createCallable(getServices, submitApplicationContract, submitApplication),
    answerApplication: createCallable(getServices, answerApplicationContract, answerApplication),
  };
}
