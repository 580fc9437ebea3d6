import {
  legDestinationSchema,
  type Destination,
  type LegDestination,
} from '@crosspaws/domain/walking/destination';
import type { LoopRequest } from '@crosspaws/domain/walking/route';
import { secondsInMinute } from 'date-fns/constants';
import { getOwnPaceMPerS } from '../../stores/walk-history-store';
import { i18n } from '../i18n/i18n';

export const LOOP_DURATIONS_MIN = [15, 30, 45, 60];

export type PreviewTarget =
  | { kind: 'place'; destination: Destination }
  | { kind: 'loop'; name: string; loop: LoopRequest }
  | { kind: 'just-walk' };

/** The Map tab's route parameters. Each opens a preview. */
export interface PreviewParams {
  /** A loop is repeated from the current position. */
  destination?: LegDestination;
  /** One of `LOOP_DURATIONS_MIN`. */
  loopMinutes?: number;
  isJustWalk?: boolean;
}

export function formatLoopName(minutes: number): string {
  return i18n.t('loop.name', { ns: 'walking', minutes });
}

function createLoopTarget(minutes: number): PreviewTarget {
  const lengthM = Math.round(minutes * secondsInMinute * getOwnPaceMPerS());
  return { kind: 'loop', name: formatLoopName(minutes), loop: { lengthM, variant: 0 } };
}

/** Null for invalid `params`: a deep link can put any string in a parameter. */
export function parsePreviewTarget(params: PreviewParams = {}): PreviewTarget | null {
  const destination = legDestinationSchema.optional().safeParse(params.destination).data;
  if (destination?.loop) return { kind: 'loop', name: destination.name, loop: destination.loop };
  if (destination) return { kind: 'place', destination };
  const minutes = LOOP_DURATIONS_MIN.find((duration) => duration === params.loopMinutes);
  if (minutes) return createLoopTarget(minutes);
  return params.isJustWalk === true ? { kind: 'just-walk' } : null;
}
