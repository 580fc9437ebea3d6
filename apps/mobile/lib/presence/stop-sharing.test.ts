import { CallableError } from '@crosspaws/domain/core/errors';
import { DAY_MS, MINUTE_MS } from '@crosspaws/domain/core/time';
import { ORIGIN } from '../../../../tests/support/walking/builders';
import {
  PUBLIC_CHOICE,
  startSharedWalk,
  startSharingPhone,
} from '../../../../tests/support/walking/test-phone';
import { createStandingTrace } from '../../../../tests/support/walking/traces';
import { useSessionStore } from '../../stores/session-store';
import { useSharingStore } from '../../stores/sharing-store';
import { endWalk } from '../walking/end-walk';
import { closeWalkSession } from '../walking/walk-session';
import { publishCurrentPosition, shareLocation } from './sharing';
import { stopSharing } from './stop-sharing';

jest.mock('../firebase/call-function');
jest.mock('../firebase/read-documents');

const { getState } = useSharingStore;

describe('ending', () => {
  test('ends 10 minutes after the last update', async () => {
    const { session } = await startSharingPhone();
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    await publishCurrentPosition(session);

    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS - 1);
    expect(getState().period).not.toBeNull();

    await jest.advanceTimersByTimeAsync(1);
    expect(getState().period).toBeNull();
  });

  test('publishes nothing when a suspended app opens the map tomorrow', async () => {
    const { session, backend } = await startSharingPhone();
    jest.setSystemTime(Date.now() + DAY_MS);

    await publishCurrentPosition(session);

    expect(backend.listPresenceRequests('update')).toEqual([]);
  });

  test('ends when the server has ended the period', async () => {
    const { session, backend } = await startSharingPhone();
    backend.setPresence.mockRejectedValueOnce(new CallableError('sharing-ended'));

    await publishCurrentPosition(session);

    expect(getState().period).toBeNull();
  });

  test.each(['denied', 'undetermined'] as const)(
    'ends when the location permission becomes %s',
    async (locationPermission) => {
      await startSharingPhone();

      useSessionStore.setState({ locationPermission });

      expect(getState().period).toBeNull();
    },
  );

  test.each([
    ['"End walk"', endWalk],
    ['sign-out', closeWalkSession],
  ])('ends at %s', async (_name, end) => {
    const { session, backend, sharingId } = await startSharedWalk();

    await end(session);

    expect(backend.listPresenceRequests('stop')).toMatchObject([{ sharingId }]);
  });
});

describe('a stop made offline', () => {
  async function stopOffline() {
    const phone = await startSharedWalk();
    await phone.setOnline(false);
    await stopSharing(phone.session);
    return phone;
  }

  test('halts updates at once', async () => {
    const phone = await stopOffline();

    await phone.backend.setReachable(true);
    await phone.replayTrace(createStandingTrace(ORIGIN, 60));

    expect(phone.backend.listPresenceRequests('update')).toEqual([]);
  });

  test('is sent when the connection returns', async () => {
    const { backend, setOnline, sharingId } = await stopOffline();

    await setOnline(true);

    expect(backend.listPresenceRequests('stop')).toMatchObject([{ sharingId }]);
    expect(getState().pendingStopIds).toEqual([]);
  });

  test('is sent after a restart', async () => {
    const { backend, killProcess, openApp, sharingId } = await stopOffline();
    await killProcess();
    await backend.setReachable(true);

    await openApp();

    expect(backend.listPresenceRequests('stop')).toMatchObject([{ sharingId }]);
  });

  test('does not end a later period', async () => {
    const { session, backend, sharingId } = await startSharingPhone();
    await backend.setReachable(false);
    await stopSharing(session);
    await backend.setReachable(true);

    await shareLocation(session, PUBLIC_CHOICE);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(backend.listPresenceRequests('stop')).toMatchObject([{ sharingId }]);
    expect(getState().period).not.toBeNull();
  });
});
