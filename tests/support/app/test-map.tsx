import type { Point } from '@crosspaws/domain/geo/point';
import { screen, within } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import type {
  MapCircleProps,
  MapLineProps,
  MapMarkerProps,
  MapService,
  MapViewport,
  MapViewProps,
} from '../../../apps/mobile/services/map/map-service';
import { runInAct } from './run-in-act';

function TestMapView({ accessibilityLabel, children }: MapViewProps) {
  return <View accessibilityLabel={accessibilityLabel}>{children}</View>;
}

function TestMarker({ children }: MapMarkerProps) {
  return children;
}

const TestLine: ComponentType<MapLineProps> = () => null;
const TestCircle: ComponentType<MapCircleProps> = () => null;

export const testMapService: MapService = {
  View: TestMapView,
  Marker: TestMarker,
  Line: TestLine,
  Circle: TestCircle,
};

function getTopmostMap() {
  const map = screen.UNSAFE_queryAllByType(TestMapView).at(-1);
  if (!map) throw new Error('No map is mounted');
  return map;
}

function getMapProps(): MapViewProps {
  return getTopmostMap().props as MapViewProps;
}

function listChildProps<Props>(component: ComponentType<Props>): Props[] {
  const children = within(getTopmostMap()).UNSAFE_queryAllByType(component);
  return children.map((child) => child.props as Props);
}

/** Reads and operates the map of the topmost screen that has one. */
export const mapControls = {
  getCamera: () => getMapProps().camera,
  getMarkers: () => listChildProps(TestMarker),
  getLines: () => listChildProps(TestLine),
  getCircles: () => listChildProps(TestCircle),
  press: (point: Point) => runInAct(() => getMapProps().onPress?.(point)),
  longPress: (point: Point) => runInAct(() => getMapProps().onLongPress?.(point)),
  startGesture: () => runInAct(() => getMapProps().onGesture?.()),
  moveCamera: (viewport: MapViewport) => runInAct(() => getMapProps().onCameraMove?.(viewport)),
  changeViewport: (viewport: MapViewport) =>
    runInAct(() => getMapProps().onViewportChange?.(viewport)),
};
