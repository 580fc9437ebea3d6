import type { Point } from '@crosspaws/domain/geo/point';
import type { Route } from '@crosspaws/domain/walking/route';
import { sortBy } from 'es-toolkit/array/sortBy';
import { without } from 'es-toolkit/array/without';
import { range } from 'es-toolkit/math/range';
import type { MapViewport } from '../../services/map/map-service';
import { estimateCaptionSize } from './caption-size';
import {
  createAdjacentBox,
  createBox,
  isInViewport,
  overlapsAnyBox,
  overlapsPolyline,
  translatePoint,
  type Box,
  type Offset,
  type Side,
  type Size,
} from './screen-boxes';

const OFFSET_GRID = { stepPt: 12, radiusPt: 108 };
/** Large enough to move a full-size portrait off the route. */
const SHORT_OFFSET_GRID = { stepPt: 9, radiusPt: 36 };
/** In order of preference. */
const CAPTION_SIDES: Side[] = [
  'bottom',
  'right',
  'left',
  'top',
  'bottomRight',
  'bottomLeft',
  'topRight',
  'topLeft',
];

export interface MarkerSpaceOptions {
  viewport: MapViewport;
  /** The part of the map that no overlay covers. The viewport's centre is its centre. */
  viewportSize: Size;
  route: Route | null;
  fontScale: number;
}

interface PlacedMarker {
  point: Point;
  box: Box;
}

/** Shortest first. `radiusPt` must be a multiple of `stepPt`. */
function listOffsets({ stepPt, radiusPt }: typeof OFFSET_GRID): Offset[] {
  const steps = range(-radiusPt, radiusPt + 1, stepPt);
  const offsets = steps.flatMap((x) => steps.map((y) => ({ x, y, length: Math.hypot(x, y) })));
  return sortBy(offsets, ['length']).filter(({ length }) => length <= radiusPt);
}

const OFFSETS = listOffsets(OFFSET_GRID);
const SHORT_OFFSETS = listOffsets(SHORT_OFFSET_GRID);

function translateBox({ x, y, width, height }: Box, offset: Offset): Box {
  return { x: x + offset.x, y: y + offset.y, width, height };
}

/** Allocates screen space to markers and captions, in the order in which they request it. */
export function createMarkerSpace(options: MarkerSpaceOptions) {
  const { viewport, viewportSize, route, fontScale } = options;
  const occupiedBoxes: Box[] = [];

  function coversRoute(box: Box): boolean {
    return route !== null && overlapsPolyline(box, route.polyline, viewport);
  }

  /** For a marker that never moves off its point. */
  function reserveBox(point: Point, size: Size): void {
    occupiedBoxes.push(createBox(viewport, point, size));
  }

  function isFree(box: Box): boolean {
    return !overlapsAnyBox(box, occupiedBoxes);
  }

  function occupyBox(point: Point, initialBox: Box, offset: Offset): PlacedMarker {
    const box = translateBox(initialBox, offset);
    occupiedBoxes.push(box);
    return { point: translatePoint(viewport, point, offset), box };
  }

  /** Takes the free box nearest to `point`, or the one on `point` when none is in range. */
  function placeMarker(point: Point, size: Size): PlacedMarker {
    const box = createBox(viewport, point, size);
    const offset = OFFSETS.find((candidate) => isFree(translateBox(box, candidate)));
    return occupyBox(point, box, offset ?? OFFSETS[0]);
  }

  /** Takes a free box that is close to `point` and off the route. Null when there is none. */
  function placeClearMarker(point: Point, size: Size): PlacedMarker | null {
    const box = createBox(viewport, point, size);
    const offset = SHORT_OFFSETS.find((candidate) => {
      const candidateBox = translateBox(box, candidate);
      return isFree(candidateBox) && !coversRoute(candidateBox);
    });
    return offset ? occupyBox(point, box, offset) : null;
  }

  /** Takes a free side of `markerBox` where `lines` are fully visible, off the route if possible. */
  function placeCaption(markerBox: Box, lines: string[]): Side | null {
    const markerCenter = { ...markerBox, width: 0, height: 0 };
    if (!isInViewport(markerCenter, viewportSize)) return null;

    const size = estimateCaptionSize(lines, fontScale);
    const otherBoxes = without(occupiedBoxes, markerBox);
    const candidates = CAPTION_SIDES.map((side) => ({
      side,
      box: createAdjacentBox(markerBox, side, size),
    })).filter(({ box }) => isInViewport(box, viewportSize) && !overlapsAnyBox(box, otherBoxes));

    const caption = candidates.find(({ box }) => !coversRoute(box)) ?? candidates.at(0);
    if (!caption) return null;
    occupiedBoxes.push(caption.box);
    return caption.side;
  }

  return { reserveBox, placeMarker, placeClearMarker, placeCaption };
}

export type MarkerSpace = ReturnType<typeof createMarkerSpace>;
