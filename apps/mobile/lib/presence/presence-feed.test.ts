import { SECOND_MS } from '@crosspaws/domain/core/time';
import { buildScope } from '@crosspaws/domain/presence/scope';
import { delay } from 'es-toolkit/promise/delay';
import {
  buildActiveDog,
  buildPoint,
  buildPresence,
  ORIGIN,
} from '../../../../tests/support/walking/builders';
import { startTestPhone } from '../../../../tests/support/walking/test-phone';
import { usePresenceStore } from '../../stores/presence-store';
import { refreshPresence, setPresenceScope } from './presence-feed';
import { getDogsStatus } from './presence-reader';

jest.mock('../firebase/call-function');
jest.mock('../firebase/read-documents');

const { getState } = usePresenceStore;
const SCOPE = buildScope(ORIGIN, { radiusM: 1000 });

async function openMap() {
  const phone = await startTestPhone();
  const presence = buildPresence(buildActiveDog('Rex', buildPoint(0, 300)));
  await phone.backend.setPresences([presence]);
  setPresenceScope('map', SCOPE);
  await jest.advanceTimersByTimeAsync(0);

  /** Sends a request whose reply, with the current dogs, takes `delayMs` to arrive. */
  async function sendSlowRequest(delayMs: number): Promise<void> {
    const reply = await phone.backend.findPresence({ scope: SCOPE, parkIds: [] });
    phone.backend.findPresence.mockImplementationOnce(() => delay(delayMs).then(() => reply));
    void refreshPresence(phone.session);
  }

  return { ...phone, presence, sendSlowRequest };
}

test('finds a dog within 10 s of its coming out', async () => {
  const { backend, presence } = await openMap();

  await backend.setPresences([presence, buildPresence(buildActiveDog('Luna', ORIGIN))]);
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

  expect(getState().presences).toHaveLength(2);
});

test('moves a dog through its listener', async () => {
  const { backend, presence } = await openMap();

  await backend.setPresences([{ ...presence, ...buildPoint(0, 325) }]);

  expect(getState().presences).toMatchObject([buildPoint(0, 325)]);
  expect(backend.findPresence).toHaveBeenCalledTimes(1);
});

test('removes a dog through its listener', async () => {
  const { backend } = await openMap();

  await backend.setPresences([]);

  expect(getState().presences).toEqual([]);
});

test('finds a Presence a second after it moved to a new id', async () => {
  const { backend, presence } = await openMap();

  await backend.setPresences([{ ...presence, id: 'new-id' }]);
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(getState().presences).toMatchObject([{ id: 'new-id' }]);
});

test('does not restore a deleted Presence from a reply that was in flight', async () => {
  const { backend, sendSlowRequest } = await openMap();
  await sendSlowRequest(100);

  await backend.setPresences([]);
  await jest.advanceTimersByTimeAsync(100);

  expect(getState().presences).toEqual([]);
});

test("discards a reply that arrives after the user's session", async () => {
  const { sendSlowRequest, disconnectSession } = await openMap();
  await sendSlowRequest(100);

  disconnectSession();
  await jest.advanceTimersByTimeAsync(100);

  expect(getState().presences).toEqual([]);
});

test('asks at once when the scope grows', async () => {
  const { backend } = await openMap();

  setPresenceScope('map', { ...SCOPE, radiusM: 3000 });

  expect(backend.findPresence).toHaveBeenCalledTimes(2);
});

test('reads nothing without a scope', async () => {
  const { backend } = await openMap();

  setPresenceScope('map', null);
  await jest.advanceTimersByTimeAsync(60 * SECOND_MS);

  expect(backend.getListenerCount()).toBe(0);
  expect(backend.findPresence).toHaveBeenCalledTimes(1);
});

test('is stale within 30 s when requests get no answer', async () => {
  const { backend } = await openMap();
  backend.findPresence.mockImplementation(() => new Promise(() => {}));

  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

  expect(getDogsStatus(getState(), SCOPE, Date.now())).toBe('stale');
});
