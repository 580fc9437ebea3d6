import { partitionDoses } from '@crosspaws/domain/health/dose-status';
import { healthRecordCollection, type RecordKind } from '@crosspaws/domain/health/health-record';
import { orderBy } from 'es-toolkit/array/orderBy';
import { noop } from 'es-toolkit/function/noop';
import { getDueBadge } from '../../lib/health/due-badge';
import { getHealthRecordsQuery, getVaccinationsQuery } from '../../lib/health/health-queries';
import { useLiveDocument } from '../core/use-live-document';
import { mergeLiveLists, useLiveList } from '../core/use-live-list';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';

/**
 * Newest first, also within one date. `kind` gets its own query only when the list of all records
 * is cut, since that list could then omit every record of the kind.
 */
export function useHealthRecords(dogId: string, kind?: RecordKind) {
  const dog = { id: dogId, ownerId: useSession().uid };
  const allRecords = useLiveList(getHealthRecordsQuery(dog));
  const hasKindQuery = kind !== undefined && allRecords.hasMore;
  const kindRecords = useLiveList(hasKindQuery ? getHealthRecordsQuery(dog, kind) : null);
  const items = allRecords.items.filter((record) => !kind || record.kind === kind);
  const records = hasKindQuery
    ? mergeLiveLists([kindRecords, { ...allRecords, items, hasMore: false, loadMore: noop }])
    : { ...allRecords, items };
  return { ...records, items: orderBy(records.items, ['date', 'createdAt'], ['desc']) };
}

/** A record outside the persisted pages is read by its id. */
export function useHealthRecord(dogId: string, recordId?: string, kind?: RecordKind) {
  const records = useHealthRecords(dogId, kind);
  const document = records.items.find(({ id }) => id === recordId);
  const olderRecord = useLiveDocument(
    recordId && !document ? { collection: healthRecordCollection, id: recordId } : null,
  );
  return document ? { ...records, document } : olderRecord;
}

export function useVaccinations(dogId: string) {
  return useLiveList(getVaccinationsQuery({ id: dogId, ownerId: useSession().uid }));
}

/** The latest dose of each vaccine with its badge: the first to be due, and all that are due. */
export function useCurrentDoses(dogId: string) {
  const now = useNow();
  const { items, status } = useVaccinations(dogId);
  const doses = partitionDoses(items).currentDoses.map((dose) => ({
    ...dose,
    badge: getDueBadge(dose.dueAt, now),
  }));
  const dueDoses = doses.flatMap(({ badge, ...dose }) =>
    badge?.needsAttention ? [{ ...dose, badge }] : [],
  );
  return { status, nextDose: doses.at(0), dueDoses };
}
