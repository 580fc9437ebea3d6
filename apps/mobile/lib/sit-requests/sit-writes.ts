import { parseCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { getChanges } from '@crosspaws/domain/core/changes';
import { CallableError } from '@crosspaws/domain/core/errors';
import { toDogSummary, type Dog } from '@crosspaws/domain/dogs/dog';
import {
  acceptSitOfferContract,
  buildSitOffer,
  confirmSitDatesContract,
  sitOfferCollection,
  submitSitOfferContract,
  withdrawSitOfferContract,
  type SitOffer,
} from '@crosspaws/domain/sit-requests/sit-offer';
import {
  closeSitRequestContract,
  createSitRequestContract,
  sitRequestCollection,
  updateSitRequestContract,
  type SitRequest,
  type SitRequestDetails,
} from '@crosspaws/domain/sit-requests/sit-request';
import { addDays } from 'date-fns/addDays';
import { getServerNow } from '../clock/server-clock';
import { i18n } from '../i18n/i18n';
import {
  buildCallWrite,
  describeCreation,
  describeDeletion,
  describeUpdate,
  type Write,
} from '../offline/write';
import { formatSitDogNames } from './sit-text';

function getWriteTitle(
  kind: 'create' | 'close' | 'offer' | 'withdraw' | 'accept' | 'confirm',
  request: SitRequest,
): string {
  return i18n.t(`writes.${kind}`, { ns: 'sit-requests', dogName: formatSitDogNames(request) });
}

export function getSitDetails({
  dogIds,
  circleId,
  fromDate,
  toDate,
  note,
}: SitRequest): SitRequestDetails {
  return { dogIds, circleId, fromDate, toDate, note };
}

/** What the server derives from `details`, for an optimistic update. */
export function deriveSitFields({ dogIds, toDate }: SitRequestDetails, ownDogs: Dog[]) {
  const dogs = dogIds.flatMap((dogId) => ownDogs.filter(({ id }) => id === dogId));
  if (dogs.length < dogIds.length) throw new CallableError('dog-not-found');
  return { dogs: dogs.map(toDogSummary), endAt: addDays(parseCalendarDate(toDate), 1).getTime() };
}

export function buildSitRequestCreation(request: SitRequest): Write {
  return buildCallWrite(
    createSitRequestContract,
    { id: request.id, ...getSitDetails(request) },
    {
      title: getWriteTitle('create', request),
      text: request.note,
      optimisticUpdates: [describeCreation(sitRequestCollection, request)],
    },
  );
}

export function buildSitRequestUpdate(
  initialRequest: SitRequest,
  details: SitRequestDetails,
  ownDogs: Dog[],
): Write {
  const { id } = initialRequest;
  const changes = getChanges(getSitDetails(initialRequest), details);
  const fields = { ...changes, ...deriveSitFields(details, ownDogs) };
  return buildCallWrite(
    updateSitRequestContract,
    { id, changes },
    {
      title: getWriteTitle('create', initialRequest),
      text: details.note,
      optimisticUpdates: [describeUpdate(sitRequestCollection, id, fields)],
    },
  );
}

export function buildSitRequestClosure(request: SitRequest): Write {
  const title = getWriteTitle('close', request);
  const optimisticUpdates = [
    describeUpdate(sitRequestCollection, request.id, { status: 'closed' }),
  ];
  return buildCallWrite(
    closeSitRequestContract,
    { requestId: request.id, expectedStatus: request.status },
    { title, optimisticUpdates },
  );
}

export function buildSitOfferSubmission(
  request: SitRequest,
  helperId: string,
  message: string,
): Write {
  const offer = buildSitOffer(request, helperId, message, getServerNow());
  return buildCallWrite(
    submitSitOfferContract,
    { requestId: request.id, message },
    {
      title: getWriteTitle('offer', request),
      text: message,
      optimisticUpdates: [describeCreation(sitOfferCollection, offer)],
    },
  );
}

export function buildSitOfferWithdrawal(request: SitRequest, offer: SitOffer): Write {
  const title = getWriteTitle('withdraw', request);
  const optimisticUpdates = [describeDeletion(sitOfferCollection, offer.id)];
  return buildCallWrite(
    withdrawSitOfferContract,
    { requestId: request.id, expectedStatus: offer.status },
    { title, optimisticUpdates },
  );
}

export function buildSitDatesConfirmation(request: SitRequest, offer: SitOffer): Write {
  const { id: requestId, fromDate, toDate } = request;
  const optimisticUpdates = [
    describeUpdate(sitOfferCollection, offer.id, { status: 'accepted' }),
    describeUpdate(sitRequestCollection, requestId, { status: 'matched' }),
  ];
  return buildCallWrite(
    confirmSitDatesContract,
    { requestId, fromDate, toDate },
    { title: getWriteTitle('confirm', request), optimisticUpdates },
  );
}

export function buildSitOfferAcceptance(
  request: SitRequest,
  { id, requestId, helperId }: SitOffer,
): Write {
  const title = getWriteTitle('accept', request);
  const optimisticUpdates = [
    describeUpdate(sitRequestCollection, requestId, { status: 'matched' }),
    describeUpdate(sitOfferCollection, id, { status: 'accepted' }),
  ];
  return buildCallWrite(
    acceptSitOfferContract,
    { requestId, helperId },
    { title, optimisticUpdates },
  );
}
