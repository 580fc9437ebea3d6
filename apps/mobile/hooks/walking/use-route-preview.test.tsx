import { CallableError } from '@crosspaws/domain/core/errors';
import { getAvoidance } from '@crosspaws/domain/walking/avoidance';
import { DETOUR_CHECK_INTERVAL_MS } from '@crosspaws/domain/walking/detour';
import type { RouteComparison } from '@crosspaws/domain/walking/route';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, cleanupAsync, renderHookAsync } from '@testing-library/react-native';
import {
  buildActiveDog,
  buildDestination,
  buildFix,
  buildPoint,
  buildPresence,
  buildRoute,
  ORIGIN,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import { fetchAvoidingRoute, fetchRoute } from '../../lib/walking/route-requests';
import { usePresenceStore } from '../../stores/presence-store';
import { recordFix } from '../../stores/session-store';
import { useRoutePreview } from './use-route-preview';

jest.mock('../../lib/walking/route-requests');
jest.mock('../core/use-session', () => ({ useSession: () => ({}) }));
jest.mock('../moderation/use-blocked-uids', () => ({ useBlockedUids: () => new Set() }));

const DESTINATION = buildDestination(STRAIGHT_ROUTE);
const SIDE_ROUTE = buildRoute([
  ORIGIN,
  buildPoint(200, 0),
  buildPoint(200, 1000),
  buildPoint(0, 1000),
]);
const ROCCO = buildActiveDog('Rocco', buildPoint(0, 400), ['reactive']);
const ALL_DOGS_AVOIDANCE = getAvoidance([ROCCO], []);

function shareDog(dog = ROCCO) {
  usePresenceStore.setState({ presences: [{ ...buildPresence(dog), isFriend: false }] });
}

function mockReply(overrides: Partial<RouteComparison>) {
  const comparison = { isClearGain: true, avoidedIndexes: [], unavoidedIndexes: [], ...overrides };
  jest.mocked(fetchAvoidingRoute).mockResolvedValue({ ...SIDE_ROUTE, comparison });
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderPreview(avoidance = getAvoidance([], [])) {
  const queryClient = new QueryClient();
  const { result } = await renderHookAsync(() => useRoutePreview(DESTINATION, avoidance, true), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  // The detour is requested only after the direct route has rendered.
  await advanceTime(1);
  await advanceTime(1);
  return result;
}

beforeEach(() => {
  jest.useFakeTimers({ now: ROCCO.updatedAt });
  jest.mocked(fetchRoute).mockResolvedValue(STRAIGHT_ROUTE);
  jest.mocked(fetchAvoidingRoute).mockReset();
  mockReply({ avoidedIndexes: [0] });
  recordFix(buildFix(ORIGIN));
  shareDog();
});

afterEach(async () => {
  await cleanupAsync();
  jest.useRealTimers();
});

test('requests no detour for a friendly dog', async () => {
  shareDog({ ...ROCCO, temperament: ['friendly'] });

  await renderPreview();

  expect(fetchAvoidingRoute).not.toHaveBeenCalled();
});

test('offers a detour around a reactive dog without selecting it', async () => {
  const result = await renderPreview();

  expect(result.current).toMatchObject({ route: STRAIGHT_ROUTE, otherRoute: SIDE_ROUTE });
});

test('preselects the detour when all dogs are avoided', async () => {
  const result = await renderPreview(ALL_DOGS_AVOIDANCE);

  expect(result.current.route).toMatchObject(SIDE_ROUTE);
});

test('offers no choice without a clear gain', async () => {
  mockReply({ isClearGain: false });

  const result = await renderPreview();

  expect(result.current.routesByChoice).toBeNull();
});

test('keeps a chosen detour that stops being a clear gain', async () => {
  const result = await renderPreview();
  act(() => result.current.setChoice('fewer-dogs'));

  mockReply({ isClearGain: false });
  await advanceTime(2 * DETOUR_CHECK_INTERVAL_MS);

  expect(result.current).toMatchObject({ route: SIDE_ROUTE, avoidedDogs: [] });
});

test.each([
  ['names a dog that the router avoided', [0], [{ name: 'Rocco' }]],
  ['does not name an unlisted dog that the router did not avoid', [], []],
])('%s', async (_title, avoidedIndexes, expectedDogs) => {
  mockReply({ avoidedIndexes });

  const result = await renderPreview(ALL_DOGS_AVOIDANCE);

  expect(result.current.avoidedDogs).toMatchObject(expectedDogs);
});

test('stops naming an avoided dog that moves onto the detour', async () => {
  const result = await renderPreview();
  act(() => result.current.setChoice('fewer-dogs'));

  act(() => shareDog({ ...ROCCO, ...buildPoint(200, 400) }));
  await advanceTime(1);

  expect(result.current).toMatchObject({ route: SIDE_ROUTE, avoidedDogs: [] });
});

test('names a dog that the router could not avoid', async () => {
  mockReply({ isClearGain: false, unavoidedIndexes: [0] });

  const result = await renderPreview();

  expect(result.current.unavoidedDogs).toMatchObject([{ name: 'Rocco' }]);
});

test('keeps the direct route when the detour fails', async () => {
  jest.mocked(fetchAvoidingRoute).mockRejectedValue(new CallableError('unavailable'));

  const result = await renderPreview(ALL_DOGS_AVOIDANCE);

  expect(result.current).toMatchObject({ route: STRAIGHT_ROUTE, hasDetourFailed: true });
});
