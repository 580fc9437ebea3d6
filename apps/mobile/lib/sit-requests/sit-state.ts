import type { SitOffer } from '@crosspaws/domain/sit-requests/sit-offer';
import { getSitStatus, type SitRequest } from '@crosspaws/domain/sit-requests/sit-request';

export type SitState = SitRequest['status'] | SitOffer['status'] | 'notChosen';

/** True for another owner's request that `uid` can still offer to help with. */
export function isAnswerable(request: SitRequest, uid: string, now: number): boolean {
  return request.ownerId !== uid && getSitStatus(request, now) === 'open';
}

/** A request's state for a user who is not its owner; `offerStatus` is that of their own offer. */
export function getHelperState(
  requestStatus: SitRequest['status'],
  offerStatus: SitOffer['status'] | undefined,
): SitState {
  if (offerStatus === undefined || requestStatus === 'closed') return requestStatus;
  if (requestStatus === 'matched' && offerStatus === 'offered') return 'notChosen';
  return offerStatus;
}
