import { toDogSummary } from '@crosspaws/domain/dogs/dog';
import { buildActiveDog, ORIGIN } from '../../../../tests/support/walking/builders';
import { startTestPhone } from '../../../../tests/support/walking/test-phone';
import { useSharingStore, type WalkAudience } from '../../stores/sharing-store';
import { refreshPresence } from '../presence/presence-feed';
import { stopSharing } from '../presence/stop-sharing';
import { endWalk } from './end-walk';
import { startWalk } from './start-walk';
import { getDefaultAudience, shareWalk } from './walk-sharing';

jest.mock('../firebase/call-function');
jest.mock('../firebase/read-documents');

const { getState } = useSharingStore;

async function startWalkWithDog() {
  const phone = await startTestPhone();
  await startWalk(phone.session, {
    destination: null,
    dogs: [toDogSummary(buildActiveDog('Biscuit', ORIGIN))],
  });
  await jest.advanceTimersByTimeAsync(0);
  return phone;
}

test('has no default audience before the first walk', () => {
  expect(getDefaultAudience(getState())).toBeNull();
});

test("shares the walk's dogs with the audience", async () => {
  const phone = await startWalkWithDog();

  await shareWalk(phone.session, 'friends');

  expect(phone.backend.listPresenceRequests('start')).toMatchObject([
    { dogIds: ['Biscuit'], visibility: 'friends' },
  ]);
});

test('publishes nothing for a private walk', async () => {
  const phone = await startWalkWithDog();

  await shareWalk(phone.session, 'nobody');

  expect(phone.backend.setPresence).not.toHaveBeenCalled();
});

test.each<WalkAudience>(['public', 'friends', 'nobody'])(
  'remembers "%s" across a restart',
  async (audience) => {
    const phone = await startWalkWithDog();
    await shareWalk(phone.session, audience);
    await endWalk(phone.session);
    await phone.killProcess();

    await phone.openApp();

    expect(getDefaultAudience(getState())).toBe(audience);
  },
);

test('narrows a remembered public audience after a block', async () => {
  const phone = await startWalkWithDog();
  await shareWalk(phone.session, 'public');
  await stopSharing(phone.session);
  phone.backend.setAccountSharing({ defaultVisibility: 'friends' });

  await refreshPresence(phone.session);

  expect(getDefaultAudience(getState())).toBe('friends');
});

test('records that sharing could not start offline', async () => {
  const phone = await startWalkWithDog();
  await phone.setOnline(false);

  await shareWalk(phone.session, 'public');

  expect(getState().endReason).toBe('start-failed');
});
