import { partitionDoses } from '@crosspaws/domain/health/dose-status';
import { orderBy } from 'es-toolkit/array';
import { getDueBadge } from '../../lib/health/due-badge';
import { getHealthRecordsQuery, getVaccinationsQuery } from '../../lib/health/health-queries';
import { useLiveList } from '../core/use-live-list';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';

/** Newest first, also within one date. */
export function useHealthRecords(dogId: string) {
  const records = useLiveList(getHealthRecordsQuery({ id: dogId, ownerId: useSession().uid }));
  return { ...records, items: orderBy(records.items, ['date', 'createdAt'], ['desc']) };
}

export function useVaccinations(dogId: string) {
  return useLiveList(getVaccinationsQuery({ id: dogId, ownerId: useSession().uid }));
}

/** The current dose with the earliest due date, and its badge. */
export function useNextDose(dogId: string) {
  const now = useNow();
  const { items, status } = useVaccinations(dogId);
  const dose = partitionDoses(items).currentDoses.at(0);
  return { status, dose, badge: getDueBadge(dose?.dueAt ?? null, now) };
}
