import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { useClockStore } from '../../stores/clock-store';
import { useSessionStore } from '../../stores/session-store';
import { createFirebaseClient } from '../firebase/client';
import { startClockSync } from './clock-sync';
import { getServerNow, recordServerTime } from './server-clock';

jest.mock('../firebase/call-function', () => ({ callFunction: jest.fn() }));
jest.mock('../firebase/client', () => ({ createFirebaseClient: () => ({}) }));

const OFFSET_MS = -3 * MINUTE_MS;
const services = { firebase: createFirebaseClient({}), errorReporter: { report: jest.fn() } };

function receiveReply(offsetMs: number): void {
  recordServerTime(Date.now() + offsetMs, Date.now(), Date.now());
}

/** Runs one offline process. `onLaunch` runs before the stored offset has been read. */
async function runApp(onLaunch?: () => void): Promise<void> {
  useClockStore.setState({ offsetMs: 0 });
  useSessionStore.setState({ isOnline: false });
  const stopClockSync = startClockSync({ uid: 'ana', services });
  onLaunch?.();
  await jest.advanceTimersByTimeAsync(0);
  stopClockSync();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await runApp(() => receiveReply(OFFSET_MS));
});
afterEach(() => jest.useRealTimers());

test('an offline launch uses the offset of the previous launch', async () => {
  await runApp();

  expect(getServerNow()).toBe(Date.now() + OFFSET_MS);
});

test('the stored offset does not replace that of a newer reply', async () => {
  await runApp(() => receiveReply(MINUTE_MS));

  expect(getServerNow()).toBe(Date.now() + MINUTE_MS);
});
