import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import { renderAsync, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';
import { cloneDeep } from 'es-toolkit/object/cloneDeep';
import { buildActiveDog, buildPoint, ORIGIN } from '../../../../tests/support/walking/builders';
import { LAYOUT_OPTIONS } from '../../../../tests/support/walking/layout-options';
import { layOutMarkers } from '../../lib/map/marker-layout';
import type { MapMarkerProps } from '../../services/map/map-service';
import { DogMarkers } from './DogMarkers';

const mockMarker = jest.fn(({ children }: MapMarkerProps) => children);

jest.mock('../../hooks/core/use-services', () => ({
  useServices: () => ({ map: { Marker: mockMarker } }),
}));

const DOGS = range(20).map((index) => buildActiveDog(`dog-${index}`, buildPoint(index * 200, 200)));
const PROPS = { selectedDog: null, zoom: 16, onSelectDog: jest.fn(), onExpandCluster: jest.fn() };

function createMarkers(dogs: ActiveDog[], position = ORIGIN) {
  const { dogMarkers } = layOutMarkers(dogs, { ...LAYOUT_OPTIONS, position });
  return <DogMarkers {...PROPS} markers={dogMarkers} />;
}

test('re-renders one marker when one dog moves', async () => {
  await renderAsync(createMarkers(DOGS));
  const point = buildPoint(1000, 225);
  const dogs = cloneDeep(DOGS);
  dogs[5] = { ...dogs[5], ...point };
  mockMarker.mockClear();

  await screen.rerenderAsync(createMarkers(dogs));

  expect(mockMarker.mock.calls.map(([props]) => props.point)).toEqual([point]);
});

test('re-renders no marker when the user moves', async () => {
  await renderAsync(createMarkers(DOGS));
  mockMarker.mockClear();

  await screen.rerenderAsync(createMarkers(DOGS, buildPoint(10, 0)));

  expect(mockMarker).not.toHaveBeenCalled();
});

test("gives each of an owner's dogs its own button", async () => {
  const dogs = range(5).map((index) => ({
    ...buildActiveDog(`dog-${index}`, ORIGIN),
    ownerId: 'walker',
  }));

  await renderAsync(createMarkers(dogs));

  expect(screen.getAllByRole('button', { name: /, Friendly$/ })).toHaveLength(5);
});
