import { CallableError } from '@crosspaws/domain/core/errors';
import { MINUTE_MS, SECOND_MS } from '@crosspaws/domain/core/time';
import type { SharingChoice } from '@crosspaws/domain/presence/sharing';
import { delay } from 'es-toolkit/promise/delay';
import { ORIGIN, STRAIGHT_ROUTE } from '../../../../tests/support/walking/builders';
import {
  PUBLIC_CHOICE,
  startSharingPhone,
  startTestPhone,
} from '../../../../tests/support/walking/test-phone';
import { createStandingTrace } from '../../../../tests/support/walking/traces';
import { useSessionStore } from '../../stores/session-store';
import { useSharingStore } from '../../stores/sharing-store';
import { publishCurrentPosition, shareLocation } from './sharing';
import { stopSharing } from './stop-sharing';

jest.mock('../firebase/call-function');
jest.mock('../firebase/read-documents');

const { getState } = useSharingStore;
const FRIENDS_CHOICE: SharingChoice = { dogIds: ['luna'], visibility: 'friends' };
const REPLY_WITH_TOKEN = { ...PUBLIC_CHOICE, isHiddenNearHome: false, updateToken: 'token' };

async function replyAfterOneSecond() {
  await delay(SECOND_MS);
  return { ...PUBLIC_CHOICE, isHiddenNearHome: false };
}

describe('starting', () => {
  test('publishes nothing until the user shares', async () => {
    const phone = await startTestPhone();

    await publishCurrentPosition(phone.session);
    await phone.startRoute(STRAIGHT_ROUTE);
    await phone.replayTrace(createStandingTrace(ORIGIN, 60));

    expect(phone.backend.setPresence).not.toHaveBeenCalled();
  });

  test('is never queued', async () => {
    const phone = await startTestPhone();
    await phone.setOnline(false);

    await expect(shareLocation(phone.session, PUBLIC_CHOICE)).rejects.toMatchObject({
      code: 'unavailable',
    });
    await phone.setOnline(true);

    expect(phone.backend.setPresence).not.toHaveBeenCalled();
  });

  test('refuses an approximate position', async () => {
    const phone = await startTestPhone();
    useSessionStore.setState({ fix: null });
    await phone.location.emitFix({ ...ORIGIN, accuracyM: 2000 });

    await expect(shareLocation(phone.session, PUBLIC_CHOICE)).rejects.toMatchObject({
      code: 'location-unavailable',
    });

    expect(phone.backend.listPresenceRequests('start')).toEqual([]);
  });

  test('stops a period whose start got no reply', async () => {
    const { session, backend } = await startTestPhone();
    backend.setPresence.mockRejectedValueOnce(new CallableError('unavailable'));

    await expect(shareLocation(session, PUBLIC_CHOICE)).rejects.toThrow();

    const [{ sharingId }] = backend.listPresenceRequests('start');
    expect(backend.listPresenceRequests('stop')).toMatchObject([{ sharingId }]);
  });

  test('stays off when the user stops before the reply', async () => {
    const { session, backend } = await startTestPhone();
    backend.setPresence.mockImplementationOnce(replyAfterOneSecond);
    const start = shareLocation(session, PUBLIC_CHOICE);
    await jest.advanceTimersByTimeAsync(0);

    await stopSharing(session);
    await Promise.all([start, jest.advanceTimersByTimeAsync(SECOND_MS)]);

    expect(getState().period).toBeNull();
    expect(backend.listPresenceRequests('stop')).toHaveLength(1);
  });

  test('stops a period whose process was killed before the reply', async () => {
    const phone = await startTestPhone();
    phone.backend.setPresence.mockImplementationOnce(replyAfterOneSecond);
    void shareLocation(phone.session, PUBLIC_CHOICE);
    await jest.advanceTimersByTimeAsync(0);

    await phone.killProcess();
    await phone.openApp();

    expect(phone.backend.listPresenceRequests('stop')).toHaveLength(1);
  });
});

describe('while sharing', () => {
  test('sends only one update when the Map tab opens', async () => {
    const { session, backend, sharingId } = await startSharingPhone();

    await publishCurrentPosition(session);
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(backend.listPresenceRequests('update')).toMatchObject([{ sharingId }]);
  });

  test("sends an update's token with the next update", async () => {
    const { session, backend } = await startSharingPhone();
    backend.setPresence.mockResolvedValueOnce(REPLY_WITH_TOKEN);
    await publishCurrentPosition(session);

    await publishCurrentPosition(session);

    expect(backend.listPresenceRequests('update').at(-1)).toMatchObject({ updateToken: 'token' });
  });

  test('discards the update token at a stop', async () => {
    const { session, backend } = await startSharingPhone();
    backend.setPresence.mockResolvedValueOnce(REPLY_WITH_TOKEN);
    await publishCurrentPosition(session);

    await stopSharing(session);

    expect(getState().updateToken).toBeNull();
  });

  test('changes the choice within the same period', async () => {
    const { session, sharingId } = await startSharingPhone();

    await shareLocation(session, FRIENDS_CHOICE);

    expect(getState().period).toMatchObject({ ...FRIENDS_CHOICE, sharingId });
  });

  test('ignores the reply to an update that a change overtook', async () => {
    const { session, backend } = await startSharingPhone();
    backend.setPresence.mockImplementationOnce(replyAfterOneSecond);
    const update = publishCurrentPosition(session);
    await jest.advanceTimersByTimeAsync(0);

    await shareLocation(session, FRIENDS_CHOICE);
    await Promise.all([update, jest.advanceTimersByTimeAsync(SECOND_MS)]);

    expect(getState().period).toMatchObject(FRIENDS_CHOICE);
  });

  test('adopts the status that the server reports', async () => {
    const { session, backend } = await startSharingPhone();
    backend.setPresence.mockResolvedValueOnce({ ...FRIENDS_CHOICE, isHiddenNearHome: true });

    await publishCurrentPosition(session);

    expect(getState()).toMatchObject({
      period: { ...FRIENDS_CHOICE, isHiddenNearHome: true },
      choice: { visibility: 'friends' },
    });
  });

  test('remembers the choice after a restart', async () => {
    const phone = await startSharingPhone();
    await shareLocation(phone.session, FRIENDS_CHOICE);

    await phone.killProcess();
    await phone.openApp();

    expect(getState().choice).toEqual(FRIENDS_CHOICE);
  });
});
