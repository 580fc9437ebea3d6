import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import { act, renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { buildPoint, ORIGIN } from '../../../../tests/support/walking/builders';
import { useAnimatedPoint } from './use-animated-point';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function measureMovementM(distanceM: number, elapsedMs: number, isMotionReduced = false): number {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const { result, rerender } = renderHook((point: Point) => useAnimatedPoint(point, true), {
    initialProps: ORIGIN,
  });
  rerender(buildPoint(0, distanceM));
  act(() => jest.advanceTimersByTime(elapsedMs));
  return getDistanceM(ORIGIN, result.current);
}

test('passes through the points in between', () => {
  expect(measureMovementM(40, 600)).toBeCloseTo(30, -1);
});

test('ends on the new point', () => {
  expect(measureMovementM(40, 1300)).toBeCloseTo(40);
});

test('jumps to a distant point', () => {
  expect(measureMovementM(1000, 50)).toBeCloseTo(1000);
});

test('jumps when motion is reduced', () => {
  expect(measureMovementM(40, 0, true)).toBeCloseTo(40);
});
