import { CallableError } from '@crosspaws/domain/core/errors';
import { act, renderHook } from '@testing-library/react-native';
import { shareAccountData } from '../../lib/account/data-download';
import { useDataDownload } from './use-data-download';

const mockDialogs = { showMessage: jest.fn() };

jest.mock('../../lib/account/data-download', () => ({ shareAccountData: jest.fn() }));
jest.mock('../core/use-session', () => ({ useSession: () => ({}) }));
jest.mock('../core/use-services', () => ({ useServices: () => ({ dialogs: mockDialogs }) }));

async function startDownload() {
  const hook = renderHook(useDataDownload);
  await act(async () => void hook.result.current.startDownload());
  return { ...hook, options: jest.mocked(shareAccountData).mock.calls[0][1] };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(shareAccountData).mockImplementation(
    (_session, { signal }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new CallableError('unavailable')));
      }),
  );
});

test('exposes the progress', async () => {
  const { result, options } = await startDownload();

  act(() => options.onProgress({ writtenCount: 6, totalCount: 20 }));

  expect(result.current.progress).toEqual({ writtenCount: 6, totalCount: 20 });
});

test('a cancelled download ends without an error', async () => {
  const { result } = await startDownload();

  await act(async () => result.current.cancelDownload());

  expect(result.current.isRunning).toBe(false);
  expect(mockDialogs.showMessage).not.toHaveBeenCalled();
});

test('shows a failure', async () => {
  jest.mocked(shareAccountData).mockRejectedValue(new CallableError('unavailable'));

  await startDownload();

  expect(mockDialogs.showMessage).toHaveBeenCalledTimes(1);
});

test('unmounting aborts the download', async () => {
  const { unmount, options } = await startDownload();

  unmount();

  expect(options.signal.aborted).toBe(true);
});
