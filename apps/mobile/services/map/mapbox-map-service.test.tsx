import * as Mapbox from '@rnmapbox/maps';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapViewProps } from './map-service';
import { createMapboxMapService } from './mapbox-map-service';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  FillLayer: 'FillLayer',
  LineLayer: 'LineLayer',
  MapView: 'MapView',
  MarkerView: 'MarkerView',
  ShapeSource: 'ShapeSource',
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const POINT = { lat: -34.9, lng: -56.2 };
const POSITION = [-56.2, -34.9];
const PADDING = { top: 60, right: 0, bottom: 300, left: 0 };
const map = createMapboxMapService('pk.token', { report: jest.fn() });

function renderMap(props: Partial<MapViewProps> = {}) {
  const camera = { type: 'center', center: POINT, zoom: 16, headingDeg: 90 } as const;
  render(<map.View camera={camera} colorScheme="light" accessibilityLabel="Map" {...props} />);
  return {
    mapView: screen.UNSAFE_getByType(Mapbox.MapView),
    cameraProps: screen.UNSAFE_getByType(Mapbox.Camera).props,
  };
}

beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

test('sets the access token', () => {
  expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.token');
});

test('disables telemetry', async () => {
  await waitFor(() => expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false));
});

describe('camera', () => {
  test('follows the given centre', () => {
    expect(renderMap().cameraProps).toMatchObject({
      centerCoordinate: POSITION,
      zoomLevel: 16,
      heading: 90,
    });
  });

  test('fits points inside the padding', () => {
    const points = [
      { lat: 1, lng: 2 },
      { lat: 3, lng: 4 },
    ];

    const { cameraProps } = renderMap({ camera: { type: 'fit', points }, padding: PADDING });

    expect(cameraProps).toMatchObject({
      bounds: { sw: [2, 1], ne: [4, 3] },
      padding: { paddingTop: 60, paddingBottom: 300 },
    });
  });

  test('has no centre when it is null', () => {
    expect(renderMap({ camera: null }).cameraProps.centerCoordinate).toBeUndefined();
  });

  test('does not animate when motion is reduced', () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    expect(renderMap().cameraProps).toMatchObject({ animationMode: 'none', animationDuration: 0 });
  });
});

describe('view', () => {
  test.each(['logoPosition', 'attributionPosition'])('keeps %s above the sheet', (propName) => {
    const { mapView } = renderMap({ padding: PADDING });

    expect(mapView.props[propName].bottom).toBeGreaterThan(PADDING.bottom);
  });

  test('loads the dark style for the dark scheme', () => {
    expect(renderMap({ colorScheme: 'dark' }).mapView.props.styleURL).toContain('dark');
  });

  test('reports a long press as a point', () => {
    const onLongPress = jest.fn();
    const { mapView } = renderMap({ onLongPress });

    fireEvent(mapView, 'longPress', { geometry: { coordinates: POSITION } });

    expect(onLongPress).toHaveBeenCalledWith(POINT);
  });

  test('reports a gesture once for all of its frames', () => {
    const onGesture = jest.fn();
    const { mapView } = renderMap({ onGesture });

    fireEvent(mapView, 'cameraChanged', { gestures: { isGestureActive: true } });
    fireEvent(mapView, 'cameraChanged', { gestures: { isGestureActive: true } });

    expect(onGesture).toHaveBeenCalledTimes(1);
  });

  test('does not report a camera animation as a gesture', () => {
    const onGesture = jest.fn();
    const { mapView } = renderMap({ onGesture });

    fireEvent(mapView, 'cameraChanged', { gestures: { isGestureActive: false } });

    expect(onGesture).not.toHaveBeenCalled();
  });

  test('reports the viewport when the map becomes idle', () => {
    const onViewportChange = jest.fn();
    const { mapView } = renderMap({ onViewportChange });

    fireEvent(mapView, 'mapIdle', { properties: { center: POSITION, zoom: 14, heading: 90 } });

    expect(onViewportChange).toHaveBeenCalledWith({ center: POINT, zoom: 14, headingDeg: 90 });
  });
});

describe('overlays', () => {
  test('a marker stays visible where it overlaps', () => {
    render(
      <map.Marker point={POINT}>
        <View />
      </map.Marker>,
    );

    expect(screen.UNSAFE_getByType(Mapbox.MarkerView).props).toMatchObject({
      coordinate: POSITION,
      allowOverlap: true,
      allowOverlapWithPuck: true,
    });
  });

  test('a line of one point has an empty source', () => {
    render(<map.Line id="route" points={[POINT]} color="blue" width={6} />);

    expect(screen.UNSAFE_getByType(Mapbox.ShapeSource).props.shape.features).toEqual([]);
  });

  test('a circle is a polygon, so that it scales with the map', () => {
    render(<map.Circle id="area" center={POINT} radiusM={150} color="blue" opacity={0.2} />);

    expect(screen.UNSAFE_getByType(Mapbox.ShapeSource).props.shape.type).toBe('Polygon');
  });
});
