import { range } from 'es-toolkit';
import { ORIGIN } from '../../../../tests/support/walking/builders';
import { SECOND_MS } from '../core/time';
import { appendTrailPoint, type TrailPoint } from './trail';

function listKeptSeconds(seconds: number[]): number[] {
  return seconds
    .map((second) => ({ ...ORIGIN, recordedAt: second * SECOND_MS }))
    .reduce<TrailPoint[]>(appendTrailPoint, [])
    .map(({ recordedAt }) => recordedAt / SECOND_MS);
}

test('keeps the last 80 s of a walk', () => {
  expect(listKeptSeconds(range(0, 121, 20))).toEqual([40, 60, 80, 100, 120]);
});

test('starts again after a gap in the updates', () => {
  expect(listKeptSeconds([0, 20, 300])).toEqual([300]);
});

test('bounds the length under frequent updates', () => {
  expect(listKeptSeconds(range(60))).toEqual(range(50, 60));
});
