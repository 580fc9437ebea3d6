import type { TransferOptions } from '../files/file-service';
import { runTransfer, STALL_TIMEOUT_MS } from './run-transfer';

function startEndlessTransfer(signal?: AbortSignal): TransferOptions {
  const transfer = jest.fn((_options: TransferOptions) => new Promise<void>(() => {}));
  void runTransfer(transfer, signal);
  return transfer.mock.calls[0][0];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('aborts a transfer that reports no progress', () => {
  const { signal } = startEndlessTransfer();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  expect(signal.aborted).toBe(true);
});

test('keeps a slow transfer that reports progress', () => {
  const { signal, onProgress } = startEndlessTransfer();

  for (let step = 0; step < 20; step++) {
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    onProgress();
  }

  expect(signal.aborted).toBe(false);
});

test("aborts a transfer with the caller's signal", () => {
  const controller = new AbortController();
  const { signal } = startEndlessTransfer(controller.signal);

  controller.abort();

  expect(signal.aborted).toBe(true);
});

test('forwards a signal that is already aborted', () => {
  const controller = new AbortController();
  controller.abort();

  expect(startEndlessTransfer(controller.signal).signal.aborted).toBe(true);
});
