import { CallableError } from '@crosspaws/domain/core/errors';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import { buildScope } from '@crosspaws/domain/presence/scope';
import { delay } from 'es-toolkit/promise/delay';
import { ORIGIN, STRAIGHT_ROUTE } from '../../../../tests/support/walking/builders';
import { PUBLIC_CHOICE, startTestPhone } from '../../../../tests/support/walking/test-phone';
import { createStandingTrace } from '../../../../tests/support/walking/traces';
import { useSharingStore } from '../../stores/sharing-store';
import { endWalk } from '../walking/end-walk';
import { refreshPresence, setPresenceScope } from './presence-feed';
import { shareLocation } from './sharing';
import { getSharingStatus } from './sharing-status';
import { stopAccountSharing } from './stop-sharing';

jest.mock('../firebase/call-function');
jest.mock('../firebase/read-documents');

const SCOPE = buildScope(ORIGIN);
const REMOTE_PERIOD = { ...PUBLIC_CHOICE, sharingId: 'other-phone', isHiddenNearHome: false };

function getStatus() {
  return getSharingStatus(useSharingStore.getState(), true, Date.now());
}

async function openMap() {
  const phone = await startTestPhone();
  setPresenceScope('map', SCOPE);
  await jest.advanceTimersByTimeAsync(0);
  return phone;
}

test("is unconfirmed before the server's first reply", async () => {
  await startTestPhone();

  expect(getStatus()).toBe('unconfirmed');
});

test('is off once the server has said so', async () => {
  await openMap();

  expect(getStatus()).toBe('off');
});

test('is unconfirmed after 30 s without a reply', async () => {
  const { backend } = await openMap();

  await backend.setReachable(false);
  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

  expect(getStatus()).toBe('unconfirmed');
});

test('stops promising a friends-only audience after 30 s without a reply', async () => {
  const { session, backend } = await openMap();
  await shareLocation(session, { ...PUBLIC_CHOICE, visibility: 'friends' });

  await backend.setReachable(false);
  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

  expect(getStatus()).toBe('on-unconfirmed');
});

test('is stopping while a stop fails on a connected phone', async () => {
  const { session, backend } = await openMap();
  await shareLocation(session, PUBLIC_CHOICE);
  backend.setPresence.mockRejectedValue(new CallableError('unavailable'));

  await stopAccountSharing(session);
  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

  expect(getStatus()).toBe('stopping');
});

test('ignores a reply that predates the start', async () => {
  const { session, backend } = await openMap();
  const reply = await backend.findPresence({ scope: SCOPE, parkIds: [] });
  backend.findPresence.mockImplementationOnce(() => delay(SECOND_MS).then(() => reply));
  void refreshPresence(session);

  await shareLocation(session, PUBLIC_CHOICE);
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(getStatus()).toBe('public');
});

test("is off after another phone stopped this phone's period", async () => {
  const { session, backend } = await openMap();
  await shareLocation(session, PUBLIC_CHOICE);

  backend.setAccountSharing({ period: null });
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

  expect(getStatus()).toBe('off');
});

test('offers the audience that the account holds', async () => {
  const { session, backend } = await openMap();

  backend.setAccountSharing({ defaultVisibility: 'friends' });
  await refreshPresence(session);

  expect(useSharingStore.getState().choice.visibility).toBe('friends');
});

describe("while another of the account's phones shares", () => {
  async function openSecondPhone() {
    const phone = await openMap();
    phone.backend.setAccountSharing({ period: REMOTE_PERIOD });
    await refreshPresence(phone.session);
    return phone;
  }

  test('says so', async () => {
    await openSecondPhone();

    expect(getStatus()).toBe('remote');
  });

  test('stops that period', async () => {
    const { session, backend } = await openSecondPhone();

    await stopAccountSharing(session);

    expect(backend.listPresenceRequests('stop')).toMatchObject([{ sharingId: 'other-phone' }]);
  });

  test('leaves that period alone during a walk', async () => {
    const phone = await openSecondPhone();

    await phone.startRoute(STRAIGHT_ROUTE);
    await phone.replayTrace(createStandingTrace(ORIGIN, 30));
    await endWalk(phone.session);

    expect(phone.backend.setPresence).not.toHaveBeenCalled();
  });
});
