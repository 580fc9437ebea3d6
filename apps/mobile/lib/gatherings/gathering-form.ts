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
      const errorCode = getStartErrorCode(startAt, Date.now(), saved?.startAt);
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

function predictPlaceName(place: Destination, saved: Gathering | null): string | null {
  if (saved && getPlaceKey(saved) === getPlaceKey(place)) return saved.placeName;
  return place.parkId ? place.name : null;
}

/** The fields that the server derives from `values`, as far as the app can know them. */
export function predictDerivedFields(
  values: z.output<GatheringFormSchema>,
  saved: Gathering | null,
) {
  return {
    ...toLocated(values.place),
    parkId: values.place.parkId,
    placeName: predictPlaceName(values.place, saved),
    endAt: getEndAt(values),
  };
}
