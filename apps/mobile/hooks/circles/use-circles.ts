import type { Circle } from '@crosspaws/domain/circles/circle';
import {
  getCircleMembershipsQuery,
  getCircleQuery,
  getOwnMembershipsQuery,
} from '../../lib/circles/circle-queries';
import { useLiveDocument } from '../core/use-live-document';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

export function useOwnMemberships() {
  return useLiveList(getOwnMembershipsQuery(useSession().uid));
}

/** A member still sees a circle that they reported or whose admin is blocked, in order to leave it. */
export function useCircle(circleId: string | null | undefined) {
  const includesHidden = useOwnMemberships().items.some((item) => item.circleId === circleId);
  return useLiveDocument(circleId ? { ...getCircleQuery(circleId), includesHidden } : null);
}

/** Excludes a circle whose creation is unsent, because the rules would deny its listeners. */
export function useJoinedCircleIds(): string[] {
  const memberships = useOwnMemberships().items;
  return memberships
    .filter(({ status, writeStatus }) => status === 'member' && !writeStatus)
    .map(({ circleId }) => circleId);
}

/** Hides content that is already loaded as soon as its circle is left. */
export function useIsInAudience(circleId: string | null | undefined): boolean {
  const joinedCircleIds = useJoinedCircleIds();
  return !circleId || joinedCircleIds.includes(circleId);
}

/** Empty unless the user is the circle's admin. */
export function useJoinRequests({ id, adminId }: Circle) {
  const { uid } = useSession();
  return useLiveList(adminId === uid ? getCircleMembershipsQuery(id, 'pending') : null);
}

/** The admin also sees blocked members, in order to remove them. */
export function useCircleMembers({ id, adminId }: Circle) {
  const { uid } = useSession();
  return useLiveList({
    ...getCircleMembershipsQuery(id, 'member'),
    includesHidden: adminId === uid,
  });
}

export function useIsCircleAdmin(circleId: string | null | undefined): boolean {
  const { uid } = useSession();
  return useCircle(circleId).document?.adminId === uid;
}
