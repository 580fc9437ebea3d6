import type { DogSummary } from '../dogs/dog';
import { getIdleSince, type Walk } from '../walking/walk';
import { getRecordedDistanceM, getTrack } from './recording';
import type { Track } from './track';

export type WalkEndReason = 'user' | 'idle';

export interface WalkSummary {
  /** The user's own dogs on the walk. */
  dogIds: string[];
  durationMs: number;
  distanceM: number;
  track: Track;
  /** The dogs that came within the alert radius. */
  passedDogs: DogSummary[];
  endReason: WalkEndReason;
}

export function summarizeWalk(walk: Walk, endReason: WalkEndReason, now: number): WalkSummary {
  const endedAt = getIdleSince(walk, now) ?? now;
  return {
    dogIds: walk.dogs.map(({ id }) => id),
    durationMs: Math.max(0, endedAt - walk.startedAt),
    distanceM: getRecordedDistanceM(walk.recording),
    track: getTrack(walk.recording),
    passedDogs: walk.encounters.map(({ dog }) => dog),
    endReason,
  };
}
