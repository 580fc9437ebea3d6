import type { PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useTranslation } from 'react-i18next';
import { getPlaceKey } from '../../lib/gatherings/gathering-place';
import {
  getJoinedWalkQuery,
  getWalkSummaryQuery,
} from '../../lib/planned-walks/planned-walk-queries';
import { useProfile } from '../account/use-profile';
import { useSession } from '../core/use-session';
import { useAgendaArea } from '../gatherings/use-agenda-area';
import { useGathering } from '../gatherings/use-gathering';
import { useUpcomingWalks } from './use-upcoming-walks';

export function useAgendaWalks() {
  return useUpcomingWalks(useAgendaArea(), 'agenda');
}

export function usePlannedWalk(walkId: string | undefined) {
  const { uid } = useSession();
  const queries = walkId
    ? { memberQuery: getJoinedWalkQuery(walkId, uid), summaryQuery: getWalkSummaryQuery(walkId) }
    : null;
  return useGathering(queries, useAgendaWalks().items);
}

export function useOtherWalksAtPlace(walk: PlannedWalk) {
  const otherWalks = useAgendaWalks().items.filter(
    (other) =>
      other.id !== walk.id &&
      other.status === 'planned' &&
      getPlaceKey(other) === getPlaceKey(walk),
  );
  return sortBy(otherWalks, ['startAt']);
}

export function usePlannedWalkTitle({ hostId }: PlannedWalk): string {
  const { t } = useTranslation('planned-walks');
  const { uid } = useSession();
  const host = useProfile(hostId).document;

  if (hostId === uid) return t('ownWalk');
  return host ? t('walkWith', { name: host.displayName }) : t('title');
}
