import { movePoint, type Point } from '@crosspaws/domain/geo/point';
import type { Area } from '@crosspaws/domain/geo/tiles';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** A repeatable source of numbers, uniform in [0, 1). */
export function createSeededRandom(seed: number): () => number {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** A point drawn uniformly from the area. */
export function getRandomPoint({ center, radiusM }: Area, random: () => number): Point {
  return movePoint(center, radiusM * Math.sqrt(random()), 360 * random());
}
