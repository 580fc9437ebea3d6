import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, cleanupAsync, renderHookAsync } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function/noop';
import { useSessionStore } from '../../stores/session-store';
import { useRequest } from './use-request';

jest.mock('../core/use-session', () => ({ useSession: jest.fn() }));

const initialProps = { key: ['park'], revision: 1 };

function flushReplies() {
  return act(() => jest.advanceTimersByTimeAsync(0));
}

/** Only the first request gets a reply. */
async function renderRequest() {
  const queryClient = new QueryClient();
  const fetchResult = jest.fn(() => new Promise<string>(noop)).mockResolvedValueOnce('route');
  const view = await renderHookAsync(
    (props: typeof initialProps) => useRequest({ ...props, fetchResult, maxAgeMs: MINUTE_MS }),
    {
      initialProps,
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      ),
    },
  );
  await flushReplies();
  return view;
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  // Unmounting starts the cache's expiry timer, which must not be a real one.
  await cleanupAsync();
  jest.useRealTimers();
});

test('a new revision keeps the previous result until its reply', async () => {
  const { result, rerenderAsync } = await renderRequest();

  await rerenderAsync({ ...initialProps, revision: 2 });

  expect(result.current.result).toBe('route');
});

test('a new key discards the previous result', async () => {
  const { result, rerenderAsync } = await renderRequest();

  await rerenderAsync({ ...initialProps, key: ['beach'] });

  expect(result.current).toMatchObject({ result: null, loadState: { status: 'loading' } });
});

test('a request fails at once while offline', async () => {
  useSessionStore.setState({ isOnline: false });

  const { result } = await renderRequest();

  expect(result.current.loadState.status).toBe('offline');
});

test('a request is sent on reconnection', async () => {
  useSessionStore.setState({ isOnline: false });
  const { result } = await renderRequest();

  act(() => useSessionStore.setState({ isOnline: true }));
  await flushReplies();

  expect(result.current.result).toBe('route');
});
