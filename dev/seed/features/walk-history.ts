import { SECOND_MS } from '@crosspaws/domain/core/time';
import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { getTrackLengthM } from '@crosspaws/domain/walk-history/track';
import { walkRecordCollection, type WalkRecord } from '@crosspaws/domain/walk-history/walk-record';
import { getRouteContract } from '@crosspaws/domain/walking/route';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import { addMinutes } from 'date-fns/addMinutes';
import { secondsInMinute } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import type { SeedContext } from '../seed-context';
import { getCourseTrack, SEED_WALKS, WALKER_UID, type SeedWalk } from './walk-history/seed-walks';

const DAILY_GOALS_MIN = { biscuit: 60, luna: 40 };
const PACES_M_PER_S = [1.15, 1.22, 1.1, 1.26, 1.18];
const PASSED_OWNER_IDS = [[], ['camila'], ['gabriela', 'rafael'], ['florencia'], [], [], ['diego']];

export function getStartedAt(now: number, { ageDays, startMin }: SeedWalk): number {
  return addMinutes(startOfDay(subDays(now, ageDays)), startMin).getTime();
}

function buildRecord(seed: SeedContext, walk: SeedWalk, index: number): WalkRecord {
  const { request, destination, dogIds, stayMin } = walk.course;
  const { regions } = seed.getCallerContext(WALKER_UID);
  const route = regions.findRoute(getRouteContract.input.parse(request));
  const distanceM = Math.round(getTrackLengthM(getCourseTrack(walk.course, route)));
  const paceMPerS = PACES_M_PER_S[index % PACES_M_PER_S.length];
  const durationS = Math.round(distanceM / paceMPerS) + stayMin * secondsInMinute;
  const startedAt = getStartedAt(seed.now, walk);
  const passedOwnerIds = PASSED_OWNER_IDS[index % PASSED_OWNER_IDS.length];
  return {
    id: walk.id,
    ownerId: WALKER_UID,
    createdAt: startedAt + durationS * SECOND_MS,
    dogIds,
    startedAt,
    durationS,
    distanceM,
    paceMPerS,
    destinationName: destination && !destination.loop ? destination.name : null,
    loop: destination?.loop ?? null,
    passedDogIds: passedOwnerIds.map((uid) => seed.getOwner(uid).dogs[0].id),
  };
}

export async function seedFeature(seed: SeedContext): Promise<void> {
  const { db, now } = seed;
  const records = SEED_WALKS.map((walk, index) => buildRecord(seed, walk, index));
  const batch = db.batch();
  for (const record of records.filter(({ createdAt }) => createdAt <= now)) {
    batch.set(getDocumentRef(db, walkRecordCollection, record.id), record);
  }
  for (const [dogId, dailyGoalMin] of Object.entries(DAILY_GOALS_MIN)) {
    batch.update(getDocumentRef(db, dogCollection, dogId), { dailyGoalMin });
  }
  await batch.commit();
}
