import { z } from 'zod';
import { MINUTE_MS } from '../core/time';
import type { CloseDog } from './proximity';

const ALERT_COOLDOWN_MS = 15 * MINUTE_MS;
const VIBRATION_INTERVAL_MS = MINUTE_MS;
const BUSY_VIBRATION_INTERVAL_MS = 10 * MINUTE_MS;
/** An area is busy when this many earlier dogs are still close, or came within `BUSY_WINDOW_MS`. */
const BUSY_DOG_COUNT = 4;
const BUSY_WINDOW_MS = 5 * MINUTE_MS;

/** Which dogs vibrate and notify. Every close dog reaches the banner regardless. */
export const alertLevelSchema = z.enum(['all', 'friends', 'warnings']);

export const alertRecordSchema = z.object({
  dogId: z.string(),
  alertedAt: z.number(),
  hasVibrated: z.boolean(),
});

export type AlertLevel = z.infer<typeof alertLevelSchema>;
export type AlertRecord = z.infer<typeof alertRecordSchema>;

interface AlertPolicy {
  level: AlertLevel;
  /** Of this walk and earlier ones. */
  history: AlertRecord[];
  isAvoidingAllDogs: boolean;
}

interface AlertDecision {
  /** Never empty. */
  newDogs: CloseDog[];
  shouldVibrate: boolean;
  history: AlertRecord[];
}

function matchesLevel(dog: CloseDog, level: AlertLevel): boolean {
  return level === 'all' || (level === 'friends' && dog.isFriend);
}

function isVibrationDue(
  closeDogs: CloseDog[],
  { level, history }: AlertPolicy,
  now: number,
): boolean {
  const closeDogIds = new Set(closeDogs.map(({ id }) => id));
  const busyRecords = history.filter(
    ({ dogId, alertedAt }) => closeDogIds.has(dogId) || now - alertedAt < BUSY_WINDOW_MS,
  );
  const isBusy = level === 'all' && busyRecords.length >= BUSY_DOG_COUNT;
  const intervalMs = isBusy ? BUSY_VIBRATION_INTERVAL_MS : VIBRATION_INTERVAL_MS;
  return !history.some(({ alertedAt, hasVibrated }) => hasVibrated && now - alertedAt < intervalMs);
}

/**
 * Null when every close dog is in its cooldown. A dog vibrates at most once in that time, so one
 * that joined the banner silently alerts again if it becomes a warning.
 */
export function decideAlert(
  closeDogs: CloseDog[],
  policy: AlertPolicy,
  now: number,
): AlertDecision | null {
  const history = policy.history.filter(({ alertedAt }) => now - alertedAt < ALERT_COOLDOWN_MS);
  const recordsByDogId = new Map(history.map((record) => [record.dogId, record]));
  const newDogs = closeDogs.filter(({ id, isWarning }) => {
    const record = recordsByDogId.get(id);
    return !record || (isWarning && !record.hasVibrated);
  });
  if (newDogs.length === 0) return null;

  // When all dogs are avoided, a dog's one vibration is reserved for when it approaches.
  const isRequested =
    !policy.isAvoidingAllDogs && newDogs.some((dog) => matchesLevel(dog, policy.level));
  const shouldVibrate =
    newDogs.some(({ isWarning }) => isWarning) ||
    (isRequested && isVibrationDue(closeDogs, { ...policy, history }, now));
  for (const { id } of newDogs) {
    recordsByDogId.set(id, { dogId: id, alertedAt: now, hasVibrated: shouldVibrate });
  }
  return { newDogs, shouldVibrate, history: [...recordsByDogId.values()] };
}
