import type { Circle } from '@crosspaws/domain/circles/circle';
import {
  getCircleMembershipsQuery,
  getCircleQuery,
  getOwnMembershipsQuery,
} from '../../lib/circles/circle-queries';
import { useLiveDocument } from '../core/use-live-document';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';
import { useBlockedUids } from '../moderation/use-blocked-uids';
import { useUnblockedList } from '../moderation/use-unblocked-list';

export function useCircle(circleId: string | null | undefined) {
  return useLiveDocument(circleId ? getCircleQuery(circleId) : null);
}

export function useOwnMemberships() {
  return useLiveList(getOwnMembershipsQuery(useSession().uid));
}

/** Excludes a circle whose creation is unsent, because the rules would deny its listeners. */
export function useJoinedCircleIds(): string[] {
  const memberships = useOwnMemberships().items;
  return memberships
    .filter(({ status, writeStatus }) => status === 'member' && !writeStatus)
    .map(({ circleId }) => circleId);
}

/** Hides content that is already loaded as soon as its author is blocked or its circle is left. */
export function useIsContentVisible(
  authorId: string | undefined,
  circleId: string | null | undefined,
): boolean {
  const blockedUids = useBlockedUids();
  const joinedCircleIds = useJoinedCircleIds();
  if (authorId === undefined || blockedUids.has(authorId)) return false;
  return !circleId || joinedCircleIds.includes(circleId);
}

/** Empty unless the user is the circle's admin. */
export function useJoinRequests({ id, adminId }: Circle) {
  const { uid } = useSession();
  const requests = useLiveList(adminId === uid ? getCircleMembershipsQuery(id, 'pending') : null);
  return useUnblockedList(requests, 'userId');
}

/** The admin also sees blocked members, in order to remove them. */
export function useCircleMembers({ id, adminId }: Circle) {
  const { uid } = useSession();
  const members = useLiveList(getCircleMembershipsQuery(id, 'member'));
  const unblockedMembers = useUnblockedList(members, 'userId');
  return adminId === uid ? members : unblockedMembers;
}
