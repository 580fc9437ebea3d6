import type { LayoutOptions } from '../../../apps/mobile/lib/map/marker-layout';
import { ORIGIN } from './builders';

/** An empty map centred on the user. At this zoom a point is about a metre. */
export const LAYOUT_OPTIONS: LayoutOptions = {
  viewport: { center: ORIGIN, zoom: 16 },
  viewportSize: { width: 1000, height: 1000 },
  fontScale: 1,
  position: ORIGIN,
  endPoint: null,
  priorityDogs: [],
  selectedDog: null,
  route: null,
  pins: [],
};
