import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import { hasWarningTemperament } from '@crosspaws/domain/walking/avoidance';
import { PROXIMITY_RADIUS_M } from '@crosspaws/domain/walking/proximity';
import type { Route } from '@crosspaws/domain/walking/route';
import { compact, partition, sortBy, without } from 'es-toolkit/array';
import { sizes } from '../../theme/tokens';
import { groupDogs, type DogGroup, type GroupingOptions } from './dog-groups';
import {
  createAdjacentBox,
  createBox,
  overlapsAnyBox,
  overlapsPolyline,
  type Box,
  type Side,
} from './screen-boxes';

export const PORTRAIT_SIZES = { regular: sizes.touchTarget, compact: 32, small: 24 };
export const MAX_PORTRAITS_PER_ROW = 4;
/** A dog walker's further dogs show as portraits only. */
export const MAX_CAPTION_COUNT = 3;

/** In order of preference. */
const CAPTION_SIDES: Side[] = ['bottom', 'right', 'left', 'top'];
/** An estimate, since text can be measured only after it is drawn. */
const CAPTION_SIZE = { width: 120, height: 24 };
const PIN_SIZE = { width: sizes.touchTarget, height: sizes.touchTarget };
const USER_DOT_SIZE = { width: sizes.icon, height: sizes.icon };

export interface DogMarker extends DogGroup {
  portraitSize: number;
  /** Null for a marker without captions. */
  captionSide: Side | null;
}

export interface Pin {
  point: Point;
  hasCaption: boolean;
}

export interface LayoutOptions extends GroupingOptions {
  selectedDog: ActiveDog | null;
  /** With a route, only the priority dogs and those within the alert radius are prominent. */
  route: Route | null;
  /** The map's other markers, which dogs leave room for. */
  pins: Pin[];
  mapWidth: number;
}

function isProminent(group: DogGroup, { route, position, priorityDogs }: LayoutOptions): boolean {
  if (!route || getDistanceM(position, group.point) <= PROXIMITY_RADIUS_M) return true;
  return priorityDogs.some(({ ownerId }) => ownerId === group.id);
}

/** A group of lower rank chooses its space first. */
function getRank(group: DogGroup, options: LayoutOptions): number {
  if (group.id === options.selectedDog?.ownerId) return 0;
  if (group.isCluster) return 3;
  return group.dogs.some(hasWarningTemperament) ? 1 : 2;
}

function listFixedBoxes({ viewport, position, pins }: LayoutOptions): Box[] {
  const pinBoxes = pins.flatMap(({ point, hasCaption }) => {
    const box = createBox(viewport, point, PIN_SIZE);
    return hasCaption ? [box, createAdjacentBox(box, 'bottom', CAPTION_SIZE)] : box;
  });
  return [createBox(viewport, position, USER_DOT_SIZE), ...pinBoxes];
}

function coversRoute(box: Box, { route, viewport }: LayoutOptions): boolean {
  return route !== null && overlapsPolyline(box, route.polyline, viewport);
}

function fitsMapWidth({ x, width }: Box, { mapWidth }: LayoutOptions): boolean {
  return Math.abs(x) + width / 2 <= mapWidth / 2;
}

function createPortraits(group: DogGroup, portraitSize: number, { viewport }: LayoutOptions) {
  const portraitCount = group.isCluster ? 1 : group.dogs.length;
  const box = createBox(viewport, group.point, {
    width: portraitSize * Math.min(portraitCount, MAX_PORTRAITS_PER_ROW),
    height: portraitSize * Math.ceil(portraitCount / MAX_PORTRAITS_PER_ROW),
  });
  return { group, portraitSize, box };
}

function fitPortraits(group: DogGroup, occupiedBoxes: Box[], options: LayoutOptions) {
  const portraits = createPortraits(group, PORTRAIT_SIZES.regular, options);
  const isClear =
    !overlapsAnyBox(portraits.box, occupiedBoxes) && !coversRoute(portraits.box, options);
  return isClear ? portraits : createPortraits(group, PORTRAIT_SIZES.compact, options);
}

/** Only the caption of a dog with a warning may cover the route, and none covers a marker. */
function fitCaptions(group: DogGroup, box: Box, occupiedBoxes: Box[], options: LayoutOptions) {
  if (group.isCluster) return undefined;
  const captionCount = Math.min(group.dogs.length, MAX_CAPTION_COUNT);
  const size = { ...CAPTION_SIZE, height: CAPTION_SIZE.height * captionCount };
  const candidates = CAPTION_SIDES.map((side) => ({
    side,
    box: createAdjacentBox(box, side, size),
  })).filter((candidate) => !overlapsAnyBox(candidate.box, occupiedBoxes));

  const fallback = group.dogs.some(hasWarningTemperament) ? candidates[0] : undefined;
  const clearCandidates = candidates.filter((candidate) => !coversRoute(candidate.box, options));
  const uncutCandidate = clearCandidates.find((candidate) => fitsMapWidth(candidate.box, options));
  return uncutCandidate ?? clearCandidates.at(0) ?? fallback;
}

/** Sizes every portrait first, so that no caption takes a portrait's space. */
function fitMarkers(groups: DogGroup[], options: LayoutOptions): DogMarker[] {
  const occupiedBoxes = listFixedBoxes(options);
  const fittedPortraits = [];
  for (const group of groups) {
    const portraits = fitPortraits(group, occupiedBoxes, options);
    occupiedBoxes.push(portraits.box);
    fittedPortraits.push(portraits);
  }

  const markers: DogMarker[] = [];
  for (const { group, portraitSize, box } of fittedPortraits) {
    const captions = fitCaptions(group, box, without(occupiedBoxes, box), options);
    if (captions) occupiedBoxes.push(captions.box);
    markers.push({ ...group, portraitSize, captionSide: captions?.side ?? null });
  }
  return markers;
}

/** The markers to draw, by id: the native map removes and re-adds a child whose index changes. */
export function layOutMarkers(dogs: ActiveDog[], layoutOptions: LayoutOptions): DogMarker[] {
  const priorityDogs = compact([layoutOptions.selectedDog, ...layoutOptions.priorityDogs]);
  const options = { ...layoutOptions, priorityDogs };
  const groups = sortBy(groupDogs(dogs, options), [(group) => getRank(group, options), 'id']);
  const [prominentGroups, otherGroups] = partition(groups, (group) => isProminent(group, options));
  const smallMarkers = otherGroups.map((group) => ({
    ...group,
    portraitSize: PORTRAIT_SIZES.small,
    captionSide: null,
  }));
  return sortBy([...fitMarkers(prominentGroups, options), ...smallMarkers], ['id']);
}
