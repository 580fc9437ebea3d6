import { getBearingDeg } from '@crosspaws/domain/geo/point';
import { getCurrentRoute, listAvoidedPoints, reviewRoute } from '@crosspaws/domain/walking/detour';
import { buildActiveDog, buildDetourRequest } from '../../../../tests/support/walking/builders';
import { createStreetMap, parsePoint, type TestMap } from '../test-support/test-map';

/** The phone's review of the router's reply, for a dog that shared the two points of `trailLine`. */
function reviewReply(map: TestMap, trailLine: string) {
  const trail = trailLine.split(' ').map(parsePoint);
  const motion = { courseDeg: getBearingDeg(trail[0], trail[1]), speedMPerS: 1.1, trail };
  const dogs = [{ ...buildActiveDog('Rocco', trail[1]), motion }];
  const request = buildDetourRequest(map.planRoute('0,0', '1000,0'), {
    avoidance: { isAvoidingAllDogs: true, markedDogIds: [] },
  });
  const reply = map.planRoute('0,0', '1000,0', {
    avoidedPoints: listAvoidedPoints(request, dogs),
    currentRoute: getCurrentRoute(request),
  });
  return reviewRoute(request, dogs, reply);
}

test('a dog whose street bends away from the detour is avoided, although its course crosses it', () => {
  const map = createStreetMap('0,0 130,0 330,-200 1000,0', '0,0 0,200 1000,200 1000,0');

  expect(reviewReply(map, '160,-20 100,40')).toMatchObject({
    avoidedDogs: [{ name: 'Rocco' }],
    unavoidedDogs: [],
  });
});

test('a dog on the only street is unavoided, although its course misses that street', () => {
  const map = createStreetMap('0,0 1000,0');

  expect(reviewReply(map, '380,80 300,80').unavoidedDogs).toMatchObject([{ name: 'Rocco' }]);
});
