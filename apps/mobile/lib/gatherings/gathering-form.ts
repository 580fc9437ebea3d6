import { getChanges } from '@crosspaws/domain/core/changes';
import { withErrorCode } from '@crosspaws/domain/core/fields';
import { MINUTE_MS } from '@crosspaws/domain/core/time';
import {
  gatheringDetailsSchema,
  getEndAt,
  getStartErrorCode,
  type Gathering,
  type GatheringInput,
} from '@crosspaws/domain/gatherings/gathering';
import { toPoint } from '@crosspaws/domain/geo/point';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { destinationSchema, type Destination } from '@crosspaws/domain/walking/destination';
import type { z } from 'zod';
import { getServerNow } from '../clock/server-clock';
import { getPlaceKey, toGatheringDestination } from './gathering-place';

const START_STEP_MS = 30 * MINUTE_MS;
const DEFAULT_DURATION_MIN = 60;

export const GATHERING_FIELD_BY_ERROR_CODE = {
  'inside-privacy-zone': 'place',
  'start-in-past': 'startAt',
  'start-too-late': 'startAt',
} as const;

export function createGatheringFormSchema(saved: Gathering | null) {
  return gatheringDetailsSchema.extend({
    place: destinationSchema.nullable().pipe(destinationSchema),
    startAt: gatheringDetailsSchema.shape.startAt.superRefine((startAt, context) => {
      const errorCode = getStartErrorCode(startAt, getServerNow(), saved?.startAt);
      if (errorCode) context.addIssue({ code: 'custom', ...withErrorCode(errorCode) });
    }),
  });
}

type GatheringFormSchema = ReturnType<typeof createGatheringFormSchema>;

export function getGatheringDefaults(
  saved: Gathering | null,
  now: number,
): z.input<GatheringFormSchema> {
  if (saved) {
    const { startAt, durationMin, note } = saved;
    return { place: toGatheringDestination(saved), startAt, durationMin, note };
  }
  const startAt = (Math.ceil(now / START_STEP_MS) + 1) * START_STEP_MS;
  return { place: null, startAt, durationMin: DEFAULT_DURATION_MIN, note: '' };
}

/** Drops `place.name`, which for a saved place is private. */
export function toPlaceInput(place: Destination): GatheringInput['place'] {
  return { ...toPoint(place), parkId: place.parkId };
}

/** The fields that the server derives from `place`, as far as the app can know them. */
function predictPlaceFields(place: Destination) {
  return { ...toLocated(place), parkId: place.parkId, placeName: place.parkId ? place.name : null };
}

export function predictDerivedFields(values: z.output<GatheringFormSchema>) {
  return { ...predictPlaceFields(values.place), endAt: getEndAt(values) };
}

/** The `place` that an edit sends, if it changed, and the derived fields that the edit changes. */
export function getDerivedChanges(saved: Gathering, values: z.output<GatheringFormSchema>) {
  const endChange = getChanges({ endAt: saved.endAt }, { endAt: getEndAt(values) });
  if (getPlaceKey(saved) === getPlaceKey(values.place)) {
    return { placeChange: {}, derivedChanges: endChange };
  }
  return {
    placeChange: { place: toPlaceInput(values.place) },
    derivedChanges: { ...endChange, ...predictPlaceFields(values.place) },
  };
}
