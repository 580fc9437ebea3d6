import { CallableError } from '@crosspaws/domain/core/errors';
import { MINUTE_MS, SECOND_MS } from '@crosspaws/domain/core/time';
import { delay } from 'es-toolkit/promise/delay';
import { ORIGIN } from '../../../../tests/support/walking/builders';
import { startSharedWalk, startWalkingPhone } from '../../../../tests/support/walking/test-phone';
import { createSignalGap, createStandingTrace } from '../../../../tests/support/walking/traces';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useSharingStore } from '../../stores/sharing-store';
import { callFunction } from '../firebase/call-function';
import { stopSharing } from '../presence/stop-sharing';

jest.mock('../firebase/call-function');
jest.mock('../firebase/read-documents');

type Phone = Awaited<ReturnType<typeof startWalkingPhone>>;

const OUTAGE_TITLE = "Dog alerts aren't working";

/** Every request times out, while the phone still reports a connection. */
function dropTraffic(): void {
  jest.mocked(callFunction).mockImplementation(async () => {
    await delay(20 * SECOND_MS);
    throw new CallableError('unavailable');
  });
}

function listNotificationTitles({ showProximityAlert }: Phone): string[] {
  return showProximityAlert.mock.calls.map(([{ title }]) => title);
}

async function startLockedWalk() {
  const phone = await startSharedWalk();
  await phone.setAppState('background');
  return phone;
}

describe('when all traffic is dropped', () => {
  test('the dog list is stale within 30 s', async () => {
    await startWalkingPhone();
    dropTraffic();

    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

    expect(useActiveWalkStore.getState().dogsStatus).toBe('stale');
  });

  test('a locked phone is notified within 30 s', async () => {
    const phone = await startLockedWalk();
    dropTraffic();

    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

    expect(phone.showProximityAlert.mock.calls).toEqual([
      [
        {
          title: OUTAGE_TITLE,
          body: expect.stringContaining("Your shared position isn't updating"),
        },
      ],
    ]);
  });

  test('a phone that is locked later is notified too', async () => {
    const phone = await startWalkingPhone();
    dropTraffic();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    await phone.setAppState('background');

    expect(listNotificationTitles(phone)).toEqual([OUTAGE_TITLE]);
  });
});

describe('on a locked phone', () => {
  async function standStill(phone: Phone, durationS: number, isOnline: boolean) {
    await phone.setOnline(isOnline);
    await phone.replayTrace(createStandingTrace(ORIGIN, durationS));
  }

  test('a change of network is not announced', async () => {
    const phone = await startLockedWalk();

    await standStill(phone, 3, false);
    await standStill(phone, 60, true);

    expect(listNotificationTitles(phone)).toEqual([]);
  });

  test('an intermittent connection counts as one outage', async () => {
    const phone = await startLockedWalk();

    await standStill(phone, 60, false);
    await standStill(phone, 30, true);
    await standStill(phone, 60, false);
    await standStill(phone, 120, true);

    expect(listNotificationTitles(phone)).toEqual([OUTAGE_TITLE, 'Dog alerts are working again']);
  });

  test('the first fix after a suspension is no outage', async () => {
    const phone = await startLockedWalk();
    await phone.killProcess();

    await phone.replayTrace([ORIGIN, ...createSignalGap(60), ORIGIN]);

    expect(listNotificationTitles(phone)).toEqual([]);
  });

  test('13 minutes without GPS end sharing with a notification', async () => {
    const phone = await startLockedWalk();

    await jest.advanceTimersByTimeAsync(13 * MINUTE_MS);

    expect(listNotificationTitles(phone)).toEqual([OUTAGE_TITLE, 'Sharing has ended']);
    expect(useSharingStore.getState().endReason).toBe('expired');
  });

  test('a period that expired while the process was dead is announced', async () => {
    const phone = await startLockedWalk();
    await phone.killProcess();
    jest.advanceTimersByTime(13 * MINUTE_MS);

    await phone.replayTrace([ORIGIN]);

    expect(listNotificationTitles(phone)).toEqual(['Sharing has ended']);
  });

  test('a period that the server ended is announced', async () => {
    const phone = await startLockedWalk();
    phone.backend.setAccountSharing({ period: null });

    await standStill(phone, 30, true);

    expect(listNotificationTitles(phone)).toEqual(['Sharing has ended']);
  });

  test("the user's own stop is not announced", async () => {
    const phone = await startLockedWalk();
    await stopSharing(phone.session);

    await standStill(phone, 30, true);

    expect(listNotificationTitles(phone)).toEqual([]);
  });
});
