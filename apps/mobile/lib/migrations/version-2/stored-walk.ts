import { EMPTY_RECORDING } from '@crosspaws/domain/walk-history/recording';
import { avoidanceSchema, getAvoidance } from '@crosspaws/domain/walking/avoidance';
import { encounterSchema } from '@crosspaws/domain/walking/proximity';
import { z } from 'zod';

const version1Schema = z.looseObject({
  walk: z
    .looseObject({ avoidance: avoidanceSchema.nullable(), encounters: z.array(encounterSchema) })
    .nullable(),
});

/** Version 1 stored `avoidance` only after a detour, and took alert cooldowns from `encounters`. */
export function migrateStoredWalk(value: unknown): unknown {
  const { walk, ...stored } = version1Schema.parse(value);
  const history = (walk?.encounters ?? []).map(({ dog, alertedAt }) => ({
    dogId: dog.id,
    alertedAt,
    hasVibrated: true,
  }));
  return {
    ...stored,
    alerts: { level: 'all', history },
    walk: walk && {
      ...walk,
      mainDestination: walk.destination,
      recording: { ...EMPTY_RECORDING, untrackedM: walk.walkedM },
      dogs: [],
      avoidance: walk.avoidance ?? getAvoidance([], []),
      isAvoidingDogs: walk.avoidance !== null,
      routeChangeTimes: [],
    },
  };
}
