import {
  answerApplicationContract,
  submitApplicationContract,
  withdrawApplicationContract,
} from '@crosspaws/domain/adoption/application';
import {
  createListingContract,
  deleteListingContract,
  listingCollection,
  setListingStatusContract,
  updateListingContract,
  type Listing,
} from '@crosspaws/domain/adoption/listing';
import { createWriteTrigger, type DocumentChange } from '../core/background';
import { createCallable } from '../core/callable';
import type { ServerContext } from '../core/context';
import type { ServicesProvider } from '../core/services';
import { removeReplacedMedia } from '../media/document-media';
import { answerApplication, setListingStatus } from './answer-application';
import { withdrawApplication } from './remove-application';
import { deleteListing } from './remove-listing';
import { createListing, updateListing } from './save-listing';
import { submitApplication } from './submit-application';

function removeListingFiles(
  context: ServerContext,
  change: DocumentChange<Listing>,
): Promise<void> {
  return removeReplacedMedia(context, listingCollection, change, (listing) => ({
    ownerId: listing.listerId,
    urls: listing.photoUrls,
  }));
}

export function createAdoptionFunctions(getServices: ServicesProvider) {
  return {
    createListing: createCallable(getServices, createListingContract, createListing),
    updateListing: createCallable(getServices, updateListingContract, updateListing),
    setListingStatus: createCallable(getServices, setListingStatusContract, setListingStatus),
    deleteListing: createCallable(getServices, deleteListingContract, deleteListing),
    submitApplication: createCallable(getServices, submitApplicationContract, submitApplication),
    answerApplication: createCallable(getServices, answerApplicationContract, answerApplication),
    withdrawApplication: createCallable(
      getServices,
      withdrawApplicationContract,
      withdrawApplication,
    ),
    removeListingFiles: createWriteTrigger(getServices, listingCollection, removeListingFiles),
  };
}
