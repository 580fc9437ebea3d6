import { SECOND_MS } from '@crosspaws/domain/core/time';
import { act, renderHook } from '@testing-library/react-native';
import { buildFix, ORIGIN } from '../../../../tests/support/walking/builders';
import { useSessionStore } from '../../stores/session-store';
import { usePositionUpdates } from './use-position-updates';

const mockWatchFixes = jest.fn();
const mockSession = { services: { location: { watchFixes: mockWatchFixes } } };
jest.mock('../core/use-session', () => ({ useSession: () => mockSession }));

function renderWithoutFix() {
  jest.useFakeTimers();
  useSessionStore.setState({ locationPermission: 'granted' });
  const { result } = renderHook(() => usePositionUpdates(true));
  act(() => jest.advanceTimersByTime(10 * SECOND_MS));
  return result;
}

afterEach(() => jest.useRealTimers());

test('reports a lost signal when no first fix arrives in 10 s', () => {
  expect(renderWithoutFix().current.isSignalLost).toBe(true);
});

test('recovers at a late first fix', () => {
  const view = renderWithoutFix();
  const [onFix] = mockWatchFixes.mock.lastCall;

  act(() => {
    onFix(buildFix(ORIGIN));
  });

  expect(view.current.isSignalLost).toBe(false);
});
