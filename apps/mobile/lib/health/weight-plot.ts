import type { WeightRecord } from '@crosspaws/domain/health/health-record';

export interface PlotFrame {
  width: number;
  height: number;
  /** Keeps strokes and dots inside the frame. */
  inset: number;
}

/** The position of `value` in the range of `values`, from 0 to 1; 0.5 when they are all equal. */
function getRangeFraction(value: number, values: number[]): number {
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  return span === 0 ? 0.5 : (value - minimum) / span;
}

/** SVG coordinates of `weights`, with x proportional to the date. */
export function getPlotPoints(
  weights: Pick<WeightRecord, 'date' | 'weightKg'>[],
  { width, height, inset }: PlotFrame,
) {
  const times = weights.map(({ date }) => Date.parse(date));
  const weightsKg = weights.map(({ weightKg }) => weightKg);
  return weightsKg.map((weightKg, index) => ({
    x: inset + getRangeFraction(times[index], times) * (width - 2 * inset),
    y: height - inset - getRangeFraction(weightKg, weightsKg) * (height - 2 * inset),
  }));
}
