import { buildPoint, LOOP_DESTINATION } from '../../../../tests/support/walking/builders';
import { startTestPhone } from '../../../../tests/support/walking/test-phone';
import { addRecentDestination, storedRecentDestinations } from './recent-destinations';

jest.mock('../firebase/call-function');
jest.mock('../firebase/read-documents');

test.each([
  ['keeps the latest three', [1, 2, 3, 4], ['4', '3', '2']],
  ['lists a repeated destination once', [1, 2, 1], ['1', '2']],
])('%s', async (_description, placeNumbers, expectedNames) => {
  const { session } = await startTestPhone();

  for (const placeNumber of placeNumbers) {
    await addRecentDestination(session, {
      ...buildPoint(100 * placeNumber, 0),
      name: String(placeNumber),
      parkId: null,
    });
  }

  const entries = await storedRecentDestinations.readValue(session);
  expect(entries?.map(({ destination }) => destination.name)).toEqual(expectedNames);
});

test('ignores a loop', async () => {
  const { session } = await startTestPhone();

  await addRecentDestination(session, LOOP_DESTINATION);

  expect(await storedRecentDestinations.readValue(session)).toBeNull();
});
