import * as Mapbox from '@rnmapbox/maps';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaListener } from 'react-native-safe-area-context';
import { fitViewport } from './map-geometry';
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
const SIZE = { width: 390, height: 844 };
const VIEWPORT = { center: POINT, zoom: 14, headingDeg: 90 };
const map = createMapboxMapService('pk.token', { report: jest.fn() });

function renderMap(props: Partial<MapViewProps> = {}) {
  const camera = { type: 'center', center: POINT, zoom: 16, headingDeg: 90 } as const;
  render(<map.View camera={camera} colorScheme="light" accessibilityLabel="Map" {...props} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: SIZE } });
  return {
    mapView: screen.UNSAFE_getByType(Mapbox.MapView),
    cameraProps: screen.UNSAFE_getByType(Mapbox.Camera).props,
  };
}

function createMapState(isGestureActive: boolean) {
  return { properties: { center: POSITION, zoom: 14, heading: 90 }, gestures: { isGestureActive } };
}

function tapMap(timestamp: number, fingerCount = 1) {
  const touch = { pageX: 200, pageY: 300, timestamp };
  const event = { nativeEvent: { ...touch, touches: Array(fingerCount).fill(touch) } };
  fireEvent(screen.root, 'touchStart', event);
  fireEvent(screen.root, 'touchEnd', event);
}

afterEach(() => jest.useRealTimers());
beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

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

  test('fits points by a zoom level instead of Mapbox bounds', () => {
    const points = [
      { lat: 1, lng: 2 },
      { lat: 3, lng: 4 },
    ];

    const { cameraProps } = renderMap({ camera: { type: 'fit', points }, padding: PADDING });

    expect(cameraProps.bounds).toBeUndefined();
    expect(cameraProps).toMatchObject({
      zoomLevel: fitViewport(points, SIZE, PADDING).zoom,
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

    fireEvent(mapView, 'cameraChanged', createMapState(true));
    fireEvent(mapView, 'cameraChanged', createMapState(true));

    expect(onGesture).toHaveBeenCalledTimes(1);
  });

  test('does not report a camera animation as a gesture', () => {
    const onGesture = jest.fn();
    const { mapView } = renderMap({ onGesture });

    fireEvent(mapView, 'cameraChanged', createMapState(false));

    expect(onGesture).not.toHaveBeenCalled();
  });

  test('reports the viewport when the map becomes idle', () => {
    const onViewportChange = jest.fn();
    const { mapView } = renderMap({ onViewportChange });

    fireEvent(mapView, 'mapIdle', createMapState(false));

    expect(onViewportChange).toHaveBeenCalledWith(VIEWPORT);
  });

  test('reports the viewport of a resting camera before the map becomes idle', () => {
    jest.useFakeTimers();
    const onViewportChange = jest.fn();
    const { mapView } = renderMap({ onViewportChange });

    fireEvent(mapView, 'cameraChanged', createMapState(true));
    fireEvent(mapView, 'cameraChanged', createMapState(true));
    act(() => jest.runOnlyPendingTimers());

    expect(onViewportChange.mock.calls).toEqual([[VIEWPORT]]);
  });

  test('reports a frame of a camera movement at once', () => {
    const onCameraMove = jest.fn();
    const { mapView } = renderMap({ onCameraMove });

    fireEvent(mapView, 'cameraChanged', createMapState(true));

    expect(onCameraMove).toHaveBeenCalledWith(VIEWPORT);
  });

  test.each([
    [200, 1],
    [900, 0],
  ])('two taps %d ms apart count as %d gestures', (intervalMs, gestureCount) => {
    const onGesture = jest.fn();
    renderMap({ onGesture });

    tapMap(0);
    tapMap(intervalMs);

    expect(onGesture).toHaveBeenCalledTimes(gestureCount);
  });

  test('reports a two-finger tap as a gesture', () => {
    const onGesture = jest.fn();
    renderMap({ onGesture });

    tapMap(0, 2);

    expect(onGesture).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['ios', 274],
    ['android', 308],
  ] as const)('on %s, the attribution counts the bottom inset once', (platform, marginPt) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { mapView } = renderMap({ padding: PADDING });

    fireEvent(screen.UNSAFE_getByType(SafeAreaListener), 'change', { insets: { bottom: 34 } });

    expect(mapView.props.attributionPosition.bottom).toBe(marginPt);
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
