import { windowed } from 'es-toolkit/array/windowed';
import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';
import { getDistanceM, pointSchema } from '../geo/point';

/** The walked segments, oldest first. A ride or a jump of the position separates two of them. */
export const trackSchema = z.array(z.array(pointSchema));

export type Track = z.infer<typeof trackSchema>;

export function getTrackLengthM(track: Track): number {
  const edges = track.flatMap((segment) => windowed(segment, 2));
  return sumBy(edges, ([from, to]) => getDistanceM(from, to));
}
