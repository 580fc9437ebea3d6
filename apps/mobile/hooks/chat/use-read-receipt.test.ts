import { buildDirectConversation } from '@crosspaws/domain/chat/conversation';
import { renderHook } from '@testing-library/react-native';
import { buildReadStateUpdate } from '../../lib/chat/chat-writes';
import { useReadReceipt } from './use-read-receipt';

const mockSession = {
  uid: 'ana',
  outbox: { enqueueWrite: () => Promise.resolve() },
  services: { errorReporter: { report: jest.fn() } },
};

jest.mock('../../lib/chat/chat-writes', () => ({ buildReadStateUpdate: jest.fn() }));
jest.mock('../core/use-session', () => ({ useSession: () => mockSession }));
jest.mock('../core/use-is-screen-visible', () => ({ useIsScreenVisible: () => true }));

interface ThreadState {
  lastLoadedSequence: number;
  unreadCount: number;
  isScrolledUp: boolean;
}

function useThreadReceipt({ lastLoadedSequence, unreadCount, isScrolledUp }: ThreadState) {
  const conversation = {
    ...buildDirectConversation('ana', 'bruno', 0),
    readStates: { ana: { sequence: 0, unreadCount } },
  };
  useReadReceipt({ conversation, lastLoadedSequence }, isScrolledUp);
}

function listRequestedSequences(): number[] {
  return jest.mocked(buildReadStateUpdate).mock.calls.map(([, , sequence]) => sequence);
}

const initialProps: ThreadState = { lastLoadedSequence: 1, unreadCount: 1, isScrolledUp: false };

beforeEach(() => {
  jest.clearAllMocks();
});

test('leaves a message unread that arrives while the user is scrolled up', () => {
  const { rerender } = renderHook(useThreadReceipt, { initialProps });

  rerender({ lastLoadedSequence: 2, unreadCount: 1, isScrolledUp: true });

  expect(listRequestedSequences()).toEqual([1]);
});

test('marks a message read that was on screen during an unconfirmed write', () => {
  const { rerender } = renderHook(useThreadReceipt, { initialProps });
  rerender({ lastLoadedSequence: 2, unreadCount: 0, isScrolledUp: false });

  rerender({ lastLoadedSequence: 3, unreadCount: 2, isScrolledUp: true });

  expect(listRequestedSequences()).toEqual([1, 2]);
});
