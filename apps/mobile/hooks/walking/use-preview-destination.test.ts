import { act, renderHook } from '@testing-library/react-native';
import { buildFix, buildPoint, ORIGIN } from '../../../../tests/support/walking/builders';
import type { PreviewTarget } from '../../lib/walking/preview-target';
import { recordFix } from '../../stores/session-store';
import { usePreviewDestination } from './use-preview-destination';

function buildLoopTarget(lengthM: number): PreviewTarget {
  return { kind: 'loop', name: 'Loop', loop: { lengthM, variant: 0 } };
}

function renderLoopAtOrigin() {
  recordFix(buildFix(ORIGIN));
  return renderHook(usePreviewDestination, { initialProps: buildLoopTarget(1000) });
}

test('a loop has no destination without a fix', () => {
  const { result } = renderHook(() => usePreviewDestination(buildLoopTarget(1000)));

  expect(result.current.destination).toBeNull();
});

test('a loop keeps its origin after a move of 20 m', () => {
  const { result } = renderLoopAtOrigin();

  act(() => recordFix(buildFix(buildPoint(20, 0))));

  expect(result.current.destination).toMatchObject(ORIGIN);
});

test('a loop takes a new origin after a move of 300 m', () => {
  const { result } = renderLoopAtOrigin();
  const point = buildPoint(300, 0);

  act(() => recordFix(buildFix(point)));

  expect(result.current.destination).toMatchObject(point);
});

test('showNextLoop selects the next variant', () => {
  const { result } = renderLoopAtOrigin();

  act(() => result.current.showNextLoop());

  expect(result.current.destination?.loop?.variant).toBe(1);
});

test('a loop of another length starts at its first variant', () => {
  const { result, rerender } = renderLoopAtOrigin();
  act(() => result.current.showNextLoop());

  rerender(buildLoopTarget(2000));

  expect(result.current.destination?.loop).toEqual({ lengthM: 2000, variant: 0 });
});
