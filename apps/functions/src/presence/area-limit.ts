import { CallableError } from '@crosspaws/domain/core/errors';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { roundPoint, type Point } from '@crosspaws/domain/geo/point';
import { isSubset, union, uniq } from 'es-toolkit';
import type { CallerContext } from '../core/context';
import { hashText } from '../core/hash';
import { readRelations } from './relations';
import {
  readRecord,
  runSharingTransaction,
  writeRecord,
  type RecordSnapshot,
} from './sharing-record';

/** About 11 km by 8 km at middle latitudes. */
const AREA_STEP_DEG = 0.1;
/** Over 500 km of travel with the map open all the way. */
export const MAX_DAILY_AREA_COUNT = 80;
/** So short that about a hundred areas share each hash, which therefore locates nobody. */
const AREA_HASH_LENGTH = 4;

function listAreaHashes(points: Point[], salt: string): string[] {
  const cells = points.map((point) => roundPoint(point, AREA_STEP_DEG));
  const cellIds = uniq(cells.map(({ lat, lng }) => `${lat},${lng}`));
  return cellIds.map((cellId) => hashText(`${salt}/${cellId}`).slice(0, AREA_HASH_LENGTH));
}

/**
 * Counts the areas of `points` against the caller's daily limit, and returns their record with its
 * relations loaded. Writes only for a new area. Throws `area-limit`.
 */
export async function enforceAreaLimit(
  { db, uid, now }: CallerContext,
  points: Point[],
  knownSnapshot?: RecordSnapshot,
): Promise<RecordSnapshot> {
  const snapshot = knownSnapshot ?? (await readRecord(db, uid));
  const dayIndex = Math.floor(now / DAY_MS);
  const requestedHashes = listAreaHashes(points, `${uid}/${dayIndex}`);
  const { areaUsage } = snapshot.record;
  if (areaUsage.dayIndex === dayIndex && isSubset(areaUsage.areaHashes, requestedHashes)) {
    return snapshot;
  }

  return runSharingTransaction(db, uid, async (sharing) => {
    const { record, transaction } = sharing;
    const isSameDay = record.areaUsage.dayIndex === dayIndex;
    const areaHashes = union(isSameDay ? record.areaUsage.areaHashes : [], requestedHashes);
    if (areaHashes.length > MAX_DAILY_AREA_COUNT) throw new CallableError('area-limit');
    const relations = isSameDay ? record.relations : await readRelations(db, transaction, uid);
    writeRecord(sharing, { relations, areaUsage: { dayIndex, areaHashes } });
    return sharing;
  });
}
