import {
  buildDestination,
  ORIGIN,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import { startTestPhone } from '../../../../tests/support/walking/test-phone';
import { useWalkHistoryStore } from '../../stores/walk-history-store';
import { fetchRoute } from './route-requests';

jest.mock('../firebase/call-function');
jest.mock('../firebase/read-documents');

test("times a route at the owner's pace", async () => {
  const { session } = await startTestPhone();
  useWalkHistoryStore.setState({ ownPaceMPerS: 1 });

  const route = await fetchRoute(session, ORIGIN, buildDestination(STRAIGHT_ROUTE));

  expect(route.durationS).toBeCloseTo(1000);
});
