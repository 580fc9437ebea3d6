import { renderAsync, screen } from '@testing-library/react-native';
import { cloneDeep } from 'es-toolkit/object';
import { range } from 'es-toolkit/math';
import { buildActiveDog, buildPoint, ORIGIN } from '../../../../tests/support/walking/builders';
import '../../lib/i18n/i18n';
import type { MapMarkerProps } from '../../services/map/map-service';
import { DogMarkers } from './DogMarkers';

const mockMarker = jest.fn(({ children }: MapMarkerProps) => children);

jest.mock('../../hooks/core/use-services', () => ({
  useServices: () => ({ map: { Marker: mockMarker } }),
}));

const DOGS = range(20).map((index) => buildActiveDog(`dog-${index}`, buildPoint(index * 200, 0)));
const PROPS = {
  dogs: DOGS,
  priorityDogs: [],
  route: null,
  pins: [],
  selectedDog: null,
  position: ORIGIN,
  viewport: { center: ORIGIN, zoom: 16 },
  onSelectDog: jest.fn(),
  onExpandCluster: jest.fn(),
};

test('re-renders one marker when one dog moves', async () => {
  await renderAsync(<DogMarkers {...PROPS} />);
  const point = buildPoint(1000, 25);
  const dogs = cloneDeep(DOGS);
  dogs[5] = { ...dogs[5], ...point };
  mockMarker.mockClear();

  await screen.rerenderAsync(<DogMarkers {...PROPS} dogs={dogs} />);

  expect(mockMarker.mock.calls.map(([props]) => props.point)).toEqual([point]);
});

test('re-renders no marker when the user moves', async () => {
  await renderAsync(<DogMarkers {...PROPS} />);
  mockMarker.mockClear();

  await screen.rerenderAsync(<DogMarkers {...PROPS} position={buildPoint(10, 0)} />);

  expect(mockMarker).not.toHaveBeenCalled();
});

test("gives each of an owner's dogs its own button", async () => {
  const dogs = range(5).map((index) => ({
    ...buildActiveDog(`dog-${index}`, ORIGIN),
    ownerId: 'walker',
  }));

  await renderAsync(<DogMarkers {...PROPS} dogs={dogs} />);

  expect(screen.getAllByRole('button', { name: /, Friendly$/ })).toHaveLength(5);
});
