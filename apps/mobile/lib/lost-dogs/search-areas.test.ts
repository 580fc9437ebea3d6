import { buildPoint, ORIGIN } from '../../../../tests/support/walking/builders';
import { startWalkingPhone } from '../../../../tests/support/walking/test-phone';
import { createWalkingTrace } from '../../../../tests/support/walking/traces';
import { setSearchAreas } from './search-areas';

jest.mock('../firebase/call-function');
jest.mock('../firebase/read-documents');

/** The search area starts 100 m north of `ORIGIN`. */
const LAST_SEEN_POINT = buildPoint(0, 600);
const OUTSIDE_POINT = buildPoint(0, 60);
const INSIDE_POINT = buildPoint(0, 140);

async function startLockedWalk({ isOwnDog = false } = {}) {
  const phone = await startWalkingPhone();
  await setSearchAreas(phone.session, [
    {
      ...LAST_SEEN_POINT,
      id: 'report',
      ownerId: isOwnDog ? phone.session.uid : 'neighbour',
      dog: {
        id: 'pepper',
        name: 'Pepper',
        photoUrl: null,
        temperament: [],
        breed: 'Beagle',
        size: 'small',
        sex: 'f',
      },
    },
  ]);
  await phone.setAppState('background');
  return phone;
}

test('a locked phone shows the dog when the walk enters its search area', async () => {
  const phone = await startLockedWalk();

  await phone.replayTrace(createWalkingTrace([ORIGIN, INSIDE_POINT]));

  expect(phone.showProximityAlert.mock.calls).toEqual([
    [
      {
        title: 'Pepper went missing near here',
        body: 'Beagle · Small · Female. Please keep an eye out.',
      },
    ],
  ]);
});

test('a walk outside the search area shows nothing', async () => {
  const phone = await startLockedWalk();

  await phone.replayTrace(createWalkingTrace([ORIGIN, OUTSIDE_POINT]));

  expect(phone.showProximityAlert).not.toHaveBeenCalled();
});

test('entering the area again does not repeat the alert', async () => {
  const phone = await startLockedWalk();

  await phone.replayTrace(createWalkingTrace([ORIGIN, INSIDE_POINT, OUTSIDE_POINT, INSIDE_POINT]));

  expect(phone.showProximityAlert).toHaveBeenCalledTimes(1);
});

test('a headless launch alerts for the stored areas', async () => {
  const phone = await startLockedWalk();
  await phone.killProcess();

  await phone.replayTrace(createWalkingTrace([ORIGIN, INSIDE_POINT]));

  expect(phone.showProximityAlert).toHaveBeenCalledTimes(1);
});

test('a headless launch does not repeat the alert', async () => {
  const phone = await startLockedWalk();
  await phone.replayTrace(createWalkingTrace([ORIGIN, INSIDE_POINT]));
  await phone.killProcess();

  await phone.replayTrace(createWalkingTrace([INSIDE_POINT, buildPoint(0, 170)]));

  expect(phone.showProximityAlert).toHaveBeenCalledTimes(1);
});

test("the user's own missing dog raises no alert", async () => {
  const phone = await startLockedWalk({ isOwnDog: true });

  await phone.replayTrace(createWalkingTrace([ORIGIN, INSIDE_POINT]));

  expect(phone.showProximityAlert).not.toHaveBeenCalled();
});
