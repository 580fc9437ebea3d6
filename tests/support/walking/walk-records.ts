import type { WalkRecord } from '@crosspaws/domain/walk-history/walk-record';

export function buildWalkRecord(overrides?: Partial<WalkRecord>): WalkRecord {
  return {
    id: 'walk',
    ownerId: 'owner',
    createdAt: Date.now(),
    dogIds: ['biscuit'],
    startedAt: Date.now(),
    durationS: 1500,
    distanceM: 1600,
    paceMPerS: 1.1,
    destinationName: null,
    loop: null,
    passedDogIds: [],
    ...overrides,
  };
}
