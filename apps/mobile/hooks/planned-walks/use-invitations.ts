import type { PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import {
  getReceivedInvitationsQuery,
  getSentInvitationsQuery,
} from '../../lib/planned-walks/planned-walk-queries';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

export function useIsInvited(walk: PlannedWalk): boolean {
  const { items } = useLiveList(getReceivedInvitationsQuery(useSession().uid));
  return items.some(({ walkId }) => walkId === walk.id);
}

/** Empty for anyone but the host. */
export function useInviteeIds(walk: PlannedWalk | null): string[] {
  const { uid } = useSession();
  const { items } = useLiveList(walk?.hostId === uid ? getSentInvitationsQuery(walk) : null);
  return items
    .filter(({ writeStatus }) => writeStatus !== 'failed')
    .map(({ inviteeId }) => inviteeId);
}
