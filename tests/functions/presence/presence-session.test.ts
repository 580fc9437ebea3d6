import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { findPresenceContract } from '@crosspaws/domain/presence/find-presence';
import { buildScope } from '@crosspaws/domain/presence/scope';
import { endSessions } from '@crosspaws/functions/account/disable-account';
import { setPresence } from '@crosspaws/functions/presence/set-presence';
import { recordOperations } from '../../support/firestore-operations';
import { createCallerContext, createTestContext } from '../../support/server-context';
import { runCallable } from '../callables/run-callable';
import { createSharer, type Sharer } from './sharer';

let sharer: Sharer;

function searchNearby() {
  return sharer.call(findPresenceContract, { scope: buildScope(sharer.position) });
}

beforeEach(async () => {
  sharer = await createSharer();
});

describe.each([
  ['search', searchNearby],
  ['start', () => sharer.startSharing()],
])('the %s of a revoked session', (_action, sendRequest) => {
  beforeEach(async () => {
    await sharer.startSharing();
    await endSessions(createTestContext(), sharer.uid);
  });

  test('is refused although it had started a period', async () => {
    await expect(sendRequest()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test("is refused during a later session's period", async () => {
    const laterSession = createCallerContext(sharer.uid, { signedInAt: Date.now() + MINUTE_MS });
    await setPresence(laterSession, sharer.buildStartRequest());

    await expect(sendRequest()).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

test('an update reads only the sharing record', async () => {
  const { sharingId, updatePosition } = await sharer.startSharing();
  const updateToken = (await updatePosition(sharer.position))?.updateToken;
  const input = { action: 'update', sharingId, fix: sharer.buildStartRequest().fix, updateToken };

  const recording = recordOperations();
  const { errorCode } = await runCallable({ name: 'setPresence', input, uid: sharer.uid }).finally(
    recording.stopRecording,
  );

  expect(errorCode).toBeNull();
  expect(await recording.countReads()).toBe(1);
});
