import type { Point } from '@crosspaws/domain/geo/point';
import type { ComponentType, ReactElement, ReactNode } from 'react';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewport {
  center: Point;
  zoom: number;
  /** The compass direction that points up. Defaults to north. */
  headingDeg?: number;
}

export type MapCamera = ({ type: 'center' } & MapViewport) | { type: 'fit'; points: Point[] };

export interface MapViewProps {
  /** The map moves whenever `camera` or `padding` changes by value. Null leaves it to the user. */
  camera: MapCamera | null;
  /** The edges that overlays cover. The camera, the logo and the attribution stay inside. */
  padding?: MapPadding;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  /** Defaults to true. */
  isInteractive?: boolean;
  onPress?: (point: Point) => void;
  onLongPress?: (point: Point) => void;
  /** The user started to pan, zoom or rotate. */
  onGesture?: () => void;
  /** Called for every frame of a camera movement. */
  onCameraMove?: (viewport: MapViewport) => void;
  /** The camera came to rest, whether or not the tiles have loaded. */
  onViewportChange?: (viewport: MapViewport) => void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  /** The child is centred on it. */
  point: Point;
  /** Draws this marker above the others. */
  isOnTop?: boolean;
  /** Moves smoothly when `point` changes. */
  isAnimated?: boolean;
  children: ReactElement;
}

export interface MapLineProps {
  id: string;
  points: Point[];
  color: string;
  width: number;
  isDashed?: boolean;
}

export interface MapCircleProps {
  id: string;
  center: Point;
  radiusM: number;
  color: string;
  opacity: number;
}

/** `View` fills its parent. The other components render anywhere among its descendants. */
export interface MapService {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Line: ComponentType<MapLineProps>;
  Circle: ComponentType<MapCircleProps>;
}
