import type { Track } from '@crosspaws/domain/walk-history/track';
import { getDisplacement } from '@crosspaws/domain/walking/polyline';
import { round } from 'es-toolkit/math/round';

function getExtent(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, length: max - min };
}

/** An SVG path that centres `track`, which must not be empty, north up in a square of `size`. */
export function buildTrackPath(track: Track, size: number, inset: number): string {
  const segments = track.map((segment) =>
    segment.map((point) => getDisplacement(track[0][0], point)),
  );
  const xExtent = getExtent(segments.flat().map(({ x }) => x));
  const yExtent = getExtent(segments.flat().map(({ y }) => y));
  const scale = (size - 2 * inset) / Math.max(1, xExtent.length, yExtent.length);

  function formatPoint({ x, y }: { x: number; y: number }): string {
    const left = size / 2 + (x - xExtent.center) * scale;
    const top = size / 2 - (y - yExtent.center) * scale;
    return `${round(left, 1)},${round(top, 1)}`;
  }

  return segments.map((segment) => `M${segment.map(formatPoint).join('L')}`).join('');
}
