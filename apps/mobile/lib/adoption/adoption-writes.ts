import {
  answerApplicationContract,
  applicationCollection,
  submitApplicationContract,
  type Application,
} from '@crosspaws/domain/adoption/application';
import {
  deleteListingContract,
  listingCollection,
  saveListingContract,
  setListingStatusContract,
  type Listing,
  type ListingDetails,
} from '@crosspaws/domain/adoption/listing';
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

function buildListingSave(id: string, details: ListingDetails, optimisticUpdate: Change): Write {
  return buildCallWrite(
    saveListingContract,
    { ...details, id },
    {
      title: i18n.t('writes.save', { ns: 'adoption', name: details.name }),
      text: details.description,
      uploads: listPhotoUploads(details.photoUrls),
      optimisticUpdates: [optimisticUpdate],
    },
  );
}

/** `serverFields` appear only in the optimistic update; the server sets its own. */
export function buildListingCreation(
  details: ListingDetails,
  serverFields: Omit<Listing, keyof ListingDetails>,
): Write {
  const optimisticUpdate = describeCreation(listingCollection, { ...details, ...serverFields });
  return buildListingSave(serverFields.id, details, optimisticUpdate);
}

export function buildListingUpdate(listingId: string, details: ListingDetails): Write {
  return buildListingSave(
    listingId,
    details,
    describeUpdate(listingCollection, listingId, details),
  );
}

export function buildListingStatusChange(
  { id, name }: Listing,
  status: 'available' | 'adopted',
): Write {
  return buildCallWrite(
    setListingStatusContract,
    { listingId: id, status },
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
  { id, listingId, applicantId, dogName }: Application,
  status: 'accepted' | 'declined',
): Write {
  const optimisticUpdates = [describeUpdate(applicationCollection, id, { status })];
  if (status === 'accepted') {
    optimisticUpdates.push(describeUpdate(listingCollection, listingId, { status: 'pending' }));
  }
  return buildCallWrite(
    answerApplicationContract,
    { listingId, applicantId, status },
    { title: i18n.t(`writes.${status}`, { ns: 'adoption', name: dogName }), optimisticUpdates },
  );
}
