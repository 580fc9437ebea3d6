import { SECOND_MS } from '@crosspaws/domain/core/time';
import { MAX_DOGS_PER_OWNER } from '@crosspaws/domain/dogs/dog';
import { getRecordedPaceMPerS } from '@crosspaws/domain/walk-history/recording';
import {
  MAX_DESTINATION_NAME_LENGTH,
  MAX_PASSED_DOG_COUNT,
  MIN_RECORDED_DURATION_S,
  type WalkRecord,
} from '@crosspaws/domain/walk-history/walk-record';
import type { WalkSummary } from '@crosspaws/domain/walk-history/walk-summary';
import type { Walk } from '@crosspaws/domain/walking/walk';
import { useWalkHistoryStore } from '../../stores/walk-history-store';
import { getServerNow, toServerTime } from '../clock/server-clock';
import type { UserContext } from '../offline/user-context';
import { createRecordId } from './record-id';
import { writeTrackFile } from './track-files';

function getDestinationName({ mainDestination }: Walk): string | null {
  if (!mainDestination || mainDestination.loop) return null;
  return [...mainDestination.name].slice(0, MAX_DESTINATION_NAME_LENGTH).join('');
}

function buildWalkRecord(ownerId: string, walk: Walk, summary: WalkSummary): WalkRecord {
  const startedAt = toServerTime(walk.startedAt);
  return {
    id: createRecordId(startedAt),
    ownerId,
    createdAt: getServerNow(),
    dogIds: summary.dogIds.slice(0, MAX_DOGS_PER_OWNER),
    startedAt,
    durationS: Math.round(summary.durationMs / SECOND_MS),
    distanceM: Math.round(summary.distanceM),
    paceMPerS: getRecordedPaceMPerS(walk.recording),
    destinationName: getDestinationName(walk),
    loop: walk.mainDestination?.loop ?? null,
    passedDogIds: summary.passedDogs.slice(0, MAX_PASSED_DOG_COUNT).map(({ id }) => id),
  };
}

export function isLongEnoughToRecord({ durationMs }: WalkSummary): boolean {
  return durationMs >= MIN_RECORDED_DURATION_S * SECOND_MS;
}

/** Adds the record to the store synchronously, then writes the track's file. Never rejects. */
export async function recordWalk(
  context: UserContext,
  walk: Walk,
  summary: WalkSummary,
): Promise<void> {
  if (!isLongEnoughToRecord(summary)) return;
  const record = buildWalkRecord(context.uid, walk, summary);
  useWalkHistoryStore.setState(({ unqueuedRecords }) => ({
    unqueuedRecords: [...unqueuedRecords, record],
  }));
  const trackFile = { track: summary.track, destination: walk.mainDestination };
  await writeTrackFile(context, record.id, trackFile).catch(context.services.errorReporter.report);
}
