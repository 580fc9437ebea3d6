import type { Guest } from '@crosspaws/domain/gatherings/agenda';
import type { Gathering } from '@crosspaws/domain/gatherings/gathering';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { callFunction } from '../../lib/firebase/call-function';
import '../../lib/i18n/i18n';
import { useSessionStore } from '../../stores/session-store';
import { useGuests } from './use-guests';

jest.mock('../../lib/firebase/call-function', () => ({ callFunction: jest.fn() }));
jest.mock('../core/use-session', () => ({ useSession: () => ({ uid: 'ana', services: {} }) }));
jest.mock('../moderation/use-own-blocks', () => ({
  useOwnBlocks: () => ({ items: [{ blockedId: 'blocked' }] }),
}));

const GATHERING: Gathering = {
  ...toLocated({ lat: -34.9, lng: -56.16 }),
  id: 'picnic',
  hostId: 'host',
  createdAt: 0,
  parkId: null,
  placeName: null,
  startAt: 0,
  durationMin: 60,
  endAt: 3_600_000,
  note: '',
  unnamedGuestCount: 0,
};

function buildGuests(ownerIds: string[]): Guest[] {
  return ownerIds.map((ownerId) => ({ ownerId, dogIds: null }));
}

function mockReply(ownerIds: string[], hasBlockedGuest = false): void {
  jest.mocked(callFunction).mockResolvedValue({ guests: buildGuests(ownerIds), hasBlockedGuest });
}

async function loadGuestList(namedIds: string[], unnamedGuestCount: number) {
  // A finite `gcTime` would leave a timer running after the test.
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { result } = renderHook(
    () => useGuests('event', { ...GATHERING, unnamedGuestCount }, buildGuests(namedIds)),
    { wrapper: (props) => <QueryClientProvider client={queryClient} {...props} /> },
  );
  await waitFor(() => expect(result.current.status).not.toBe('loading'));
  return result.current;
}

beforeEach(() => jest.mocked(callFunction).mockReset());

test('sends no request when the document names every guest', async () => {
  await loadGuestList(['bruno'], 0);

  expect(callFunction).not.toHaveBeenCalled();
});

test("lists a guest of both the document and the server's reply once", async () => {
  mockReply(['bruno', 'carla']);

  const { guests } = await loadGuestList(['bruno'], 1);

  expect(guests).toEqual(buildGuests(['bruno', 'carla']));
});

test('omits the user when only the reply names them', async () => {
  mockReply(['ana', 'bruno']);

  const { guests } = await loadGuestList([], 1);

  expect(guests).toEqual(buildGuests(['bruno']));
});

describe('joinConfirmation', () => {
  test('is undefined when no blocked owner is going', async () => {
    mockReply(['bruno']);

    const { joinConfirmation } = await loadGuestList([], 1);

    expect(joinConfirmation).toBeUndefined();
  });

  test('warns of a blocked owner whom the document names', async () => {
    const { joinConfirmation } = await loadGuestList(['blocked'], 0);

    expect(joinConfirmation?.title).toBe('Someone you blocked is going');
  });

  test('warns of a blocked owner whom the server reports', async () => {
    mockReply([], true);

    const { joinConfirmation } = await loadGuestList([], 1);

    expect(joinConfirmation?.title).toBe('Someone you blocked is going');
  });

  test('says offline that the guests are unchecked', async () => {
    useSessionStore.setState({ isOnline: false });

    const { joinConfirmation } = await loadGuestList([], 1);

    expect(joinConfirmation?.title).toBe("We haven't been able to check who's going");
  });
});
