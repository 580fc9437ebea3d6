import {
  acceptSitOfferContract,
  buildSitOffer,
  sitOfferCollection,
  submitSitOfferContract,
  withdrawSitOfferContract,
  type SitOffer,
} from '@crosspaws/domain/sit-requests/sit-offer';
import {
  closeSitRequestContract,
  createSitRequestContract,
  sitRequestCollection,
  type SitRequest,
} from '@crosspaws/domain/sit-requests/sit-request';
import { getServerNow } from '../clock/server-clock';
import { i18n } from '../i18n/i18n';
import {
  buildCallWrite,
  describeCreation,
  describeDeletion,
  describeUpdate,
  type Write,
} from '../offline/write';

function getWriteTitle(
  kind: 'create' | 'close' | 'offer' | 'withdraw' | 'accept',
  { dog }: SitRequest,
): string {
  return i18n.t(`writes.${kind}`, { ns: 'sit-requests', dogName: dog.name });
}

export function buildSitRequestCreation(request: SitRequest): Write {
  const { id, dog, circleId, fromDate, toDate, note } = request;
  return buildCallWrite(
    createSitRequestContract,
    { id, dogId: dog.id, circleId, fromDate, toDate, note },
    {
      title: getWriteTitle('create', request),
      text: note,
      optimisticUpdates: [describeCreation(sitRequestCollection, request)],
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
