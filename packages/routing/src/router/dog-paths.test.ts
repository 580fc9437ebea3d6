import { uniq } from 'es-toolkit';
import { projectPoint, unprojectPosition } from '../geometry/projection';
import { createStreetMap, formatPoint, parsePoint, parsePosition } from '../test-support/test-map';
import { predictDogPaths } from './dog-paths';

/** The paths of a dog that heads east along `trail`, in the map's metres. */
function predictPaths(streets: string[], trail: string) {
  const { graph, projection } = createStreetMap(...streets).buildRegion();
  const positions = trail.split(' ').map((point) => projectPoint(projection, parsePoint(point)));
  return predictDogPaths(graph, positions, 90).map((path) =>
    path.map((position) => parsePosition(formatPoint(unprojectPosition(projection, position)))),
  );
}

test('paths follow the bend of a street', () => {
  const paths = predictPaths(['0,0 400,0 400,900'], '200,50 240,50 280,50');

  expect(uniq(paths.map((path) => path[path.length - 1][0]))).toEqual([400]);
});

test('paths take both branches of a junction', () => {
  const paths = predictPaths(['0,0 400,0', '400,-900 400,0 400,900'], '200,50 240,50 280,50');

  expect(new Set(paths.map((path) => Math.sign(path[path.length - 1][1])))).toEqual(
    new Set([-1, 1]),
  );
});

test('a trail that fits no street has no paths', () => {
  expect(predictPaths(['0,0 0,900'], '-30,400 10,400 50,400')).toEqual([]);
});
