import {
  answerApplicationContract,
  applicationCollection,
  submitApplicationContract,
  withdrawApplicationContract,
  type Application,
} from '@crosspaws/domain/adoption/application';
import {
  createListingContract,
  deleteListingContract,
  listingCollection,
  setListingStatusContract,
  updateListingContract,
  type Listing,
  type ListingDetails,
} from '@crosspaws/domain/adoption/listing';
import { getChanges } from '@crosspaws/domain/core/changes';
import { i18n } from '../i18n/i18n';
import {
  buildCallWrite,
  describeCreation,
  describeDeletion,
  describeUpdate,
  listPhotoUploads,
  type Change,
  type Write,
} from '../offline/write';

function getSaveOptions(
  { name, description }: ListingDetails,
  addedPhotoUrls: string[],
  optimisticUpdate: Change,
) {
  return {
    title: i18n.t('writes.save', { ns: 'adoption', name }),
    text: description,
    uploads: listPhotoUploads(addedPhotoUrls),
    optimisticUpdates: [optimisticUpdate],
  };
}

/** `serverFields` appear only in the optimistic update; the server sets its own. */
export function buildListingCreation(
  details: ListingDetails,
  serverFields: Omit<Listing, keyof ListingDetails>,
): Write {
  const creation = describeCreation(listingCollection, { ...details, ...serverFields });
  const options = getSaveOptions(details, details.photoUrls, creation);
  return buildCallWrite(createListingContract, { ...details, id: serverFields.id }, options);
}

export function buildListingUpdate(initialListing: Listing, details: ListingDetails): Write {
  const { id } = initialListing;
  const changes = getChanges(initialListing, details);
  const update = describeUpdate(listingCollection, id, changes);
  const options = getSaveOptions(details, changes.photoUrls?.added ?? [], update);
  return buildCallWrite(updateListingContract, { id, changes }, options);
}

export function buildListingStatusChange(
  { id, name }: Listing,
  status: 'available' | 'adopted',
  expectedApplicantId: string | undefined,
): Write {
  return buildCallWrite(
    setListingStatusContract,
    { listingId: id, status, ...(expectedApplicantId && { expectedApplicantId }) },
    {
      title: i18n.t(`writes.${status}`, { ns: 'adoption', name }),
      optimisticUpdates: [describeUpdate(listingCollection, id, { status })],
    },
  );
}

export function buildListingDeletion({ id, name }: Listing): Write {
  return buildCallWrite(
    deleteListingContract,
    { listingId: id },
    {
      title: i18n.t('writes.delete', { ns: 'adoption', name }),
      optimisticUpdates: [describeDeletion(listingCollection, id)],
    },
  );
}

export function buildApplicationSubmission(application: Application): Write {
  const { submissionId, listingId, message, homeType, hasPets, dogName } = application;
  return buildCallWrite(
    submitApplicationContract,
    { submissionId, listingId, message, homeType, hasPets },
    {
      title: i18n.t('writes.apply', { ns: 'adoption', name: dogName }),
      text: message,
      optimisticUpdates: [describeCreation(applicationCollection, application)],
    },
  );
}

export function buildApplicationAnswer(
  { id, listingId, applicantId, dogName, status: expectedStatus }: Application,
  status: 'accepted' | 'declined',
): Write {
  const optimisticUpdates = [describeUpdate(applicationCollection, id, { status })];
  if (status === 'accepted') {
    optimisticUpdates.push(describeUpdate(listingCollection, listingId, { status: 'pending' }));
  }
  return buildCallWrite(
    answerApplicationContract,
    { listingId, applicantId, status, expectedStatus },
    { title: i18n.t(`writes.${status}`, { ns: 'adoption', name: dogName }), optimisticUpdates },
  );
}

export function buildApplicationWithdrawal(
  { id, listingId, dogName }: Application,
  expectedStatus: 'submitted' | 'accepted',
): Write {
  const optimisticUpdates = [describeDeletion(applicationCollection, id)];
  if (expectedStatus === 'accepted') {
    optimisticUpdates.push(describeUpdate(listingCollection, listingId, { status: 'available' }));
  }
  return buildCallWrite(
    withdrawApplicationContract,
    { listingId, expectedStatus },
    { title: i18n.t('writes.withdraw', { ns: 'adoption', name: dogName }), optimisticUpdates },
  );
}
