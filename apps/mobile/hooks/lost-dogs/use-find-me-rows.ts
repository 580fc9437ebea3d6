import type { FoundDog } from '@crosspaws/domain/found-dogs/found-dog';
import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import {
  isReportListed,
  LOST_DOG_RADIUS_M,
  type LostReport,
} from '@crosspaws/domain/lost-dogs/lost-report';
import { getReunitedReportsQuery } from '../../lib/lost-dogs/lost-dog-queries';
import type { Synced } from '../../lib/offline/pending-changes';
import { mergeLiveLists, useLiveList } from '../core/use-live-list';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useFoundDogs } from '../found-dogs/use-found-dog';
import { useNearbyCenter } from '../map/use-nearby-center';
import { useOwnLostReports } from './use-lost-report';
import { useAlertAreas, useNearbyLostReports } from './use-nearby-lost-reports';

const SECTIONS = ['own', 'ownFound', 'missing', 'nearHome', 'found', 'reunited'] as const;

type FindMeRecord = Synced<LostReport> | Synced<FoundDog>;

function getSection(record: FindMeRecord, uid: string, center: Point): (typeof SECTIONS)[number] {
  if ('finderId' in record) return record.finderId === uid ? 'ownFound' : 'found';
  if (record.status === 'reunited') return 'reunited';
  if (record.ownerId === uid) return 'own';
  return getDistanceM(center, record) <= LOST_DOG_RADIUS_M ? 'missing' : 'nearHome';
}

/** The user's reports and finds at any distance and the nearby ones of others, ordered by section. */
export function useFindMeRows() {
  const { uid } = useSession();
  const now = useNow();
  const center = useNearbyCenter();
  const areas = useAlertAreas();
  const list = mergeLiveLists<FindMeRecord>([
    useNearbyLostReports(),
    useLiveList(getReunitedReportsQuery(areas)),
    useOwnLostReports(),
    useFoundDogs(),
  ]);

  const records = list.items.filter((record) => isReportListed(record, now));
  const items = SECTIONS.flatMap((section) =>
    records
      .filter((record) => getSection(record, uid, center) === section)
      .map((record, index) => ({ id: record.id, record, section, isSectionStart: index === 0 })),
  );
  return { ...list, items };
}
