import { act, renderHook } from '@testing-library/react-native';
import {
  buildFix,
  buildPoint,
  LOOP_ROUTE,
  ORIGIN,
} from '../../../../tests/support/walking/builders';
import { recordFix } from '../../stores/session-store';
import { useMapCamera } from './use-map-camera';

const mockHomeArea = buildPoint(2000, 0);

jest.mock('../account/use-account', () => ({ useAccount: () => ({ homeArea: mockHomeArea }) }));

const BROWSE_OPTIONS: Parameters<typeof useMapCamera>[0] = {
  mode: { name: 'browse' },
  route: null,
  radiusM: 1000,
  dogs: [],
  selectedPoint: null,
};

function renderCamera() {
  return renderHook(useMapCamera, { initialProps: BROWSE_OPTIONS });
}

function renderCameraAfterGesture() {
  const view = renderCamera();
  act(() => view.result.current.suspendFollowing());
  return view;
}

test('centres on the home area until there is a fix', () => {
  const { result } = renderCamera();

  expect(result.current.camera).toMatchObject({ center: mockHomeArea });
});

test('follows the latest fix', () => {
  const { result } = renderCamera();

  act(() => recordFix(buildFix(ORIGIN)));

  expect(result.current.camera).toMatchObject({ center: ORIGIN });
});

describe('after a gesture', () => {
  test('a fix does not move the camera', () => {
    const { result } = renderCameraAfterGesture();

    act(() => recordFix(buildFix(ORIGIN)));

    expect(result.current.camera).toBeNull();
  });

  test('a new radius resumes following', () => {
    const { result, rerender } = renderCameraAfterGesture();

    rerender({ ...BROWSE_OPTIONS, radiusM: 5000 });

    expect(result.current.isFollowing).toBe(true);
  });

  test('a preview fits its route', () => {
    const { result, rerender } = renderCameraAfterGesture();
    const target = { kind: 'loop', name: 'Loop', loop: { lengthM: 1600, variant: 0 } } as const;

    rerender({ ...BROWSE_OPTIONS, mode: { name: 'preview', target }, route: LOOP_ROUTE });

    expect(result.current.camera?.type).toBe('fit');
  });
});
