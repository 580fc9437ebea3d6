import { getDistanceM, toRadians, type Point } from '@crosspaws/domain/geo/point';
import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import { hasWarningTemperament } from '@crosspaws/domain/walking/avoidance';
import { roundBearingDeg } from '@crosspaws/domain/walking/compass';
import { PROXIMITY_RADIUS_M } from '@crosspaws/domain/walking/proximity';
import { compact } from 'es-toolkit/array/compact';
import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sizes, spacing } from '../../theme/tokens';
import { formatPrimaryTemperament } from '../presence/temperament-text';
import { groupDogs, type DogGroup, type GroupingOptions } from './dog-groups';
import { createMarkerSpace, type MarkerSpace, type MarkerSpaceOptions } from './marker-space';
import { translatePoint, type Box, type Offset, type Side, type Size } from './screen-boxes';

export const PORTRAIT_SIZES = { regular: sizes.touchTarget, compact: 32, small: 24 };
export const MAX_PORTRAITS_PER_ROW = 4;
/** A dog walker's further dogs show as portraits only. */
export const MAX_CAPTION_COUNT = 3;
export const COURSE_ARROW_SIZE = sizes.icon;

/** The part of the arrow's icon that is drawn. */
const COURSE_ARROW_BOX = { width: sizes.iconSmall, height: sizes.iconSmall };
const PORTRAIT_GAP = spacing.xs;
const PIN_SIZE = { width: sizes.touchTarget, height: sizes.touchTarget };
const USER_DOT_SIZE = { width: sizes.icon, height: sizes.icon };

export interface Placement {
  /** Where the marker is drawn: beside its own point when it would cover something there. */
  point: Point;
  /** Null for a marker without captions. */
  captionSide: Side | null;
}

/** A course arrow, relative to the centre of its marker and to the top of the screen. */
export interface CoursePlacement {
  offset: Offset;
  rotationDeg: number;
}

export interface DogMarker extends DogGroup, Placement {
  portraitSize: number;
  /** Null unless the marker is of one moving owner. */
  course: CoursePlacement | null;
}

interface Pin {
  id: string;
  point: Point;
  caption?: string;
  /** Defaults to a touch target. */
  size?: Size;
}

export interface LayoutOptions extends GroupingOptions, MarkerSpaceOptions {
  selectedDog: ActiveDog | null;
  /** Like `position`, it has a marker that never moves. */
  endPoint: Point | null;
  /** Most important first. */
  pins: Pin[];
}

interface MarkerLayout {
  /** By id: the native map removes and re-adds a child whose index changes. */
  dogMarkers: DogMarker[];
  pinPlacements: Record<Pin['id'], Placement>;
}

/** With a route, only the priority dogs and those within the alert radius are prominent. */
function isProminent(group: DogGroup, { route, position, priorityDogs }: LayoutOptions): boolean {
  if (!route || getDistanceM(position, group.point) <= PROXIMITY_RADIUS_M) return true;
  return priorityDogs.some(({ ownerId }) => ownerId === group.id);
}

/** A group of lower rank is allocated its space first. */
function getRank(group: DogGroup, options: LayoutOptions): number {
  if (group.id === options.selectedDog?.ownerId) return 0;
  if (group.isCluster) return 3;
  return group.dogs.some(hasWarningTemperament) ? 1 : 2;
}

function getGroupSize({ dogs, isCluster }: DogGroup, portraitSize: number): Size {
  const portraitCount = isCluster ? 1 : dogs.length;
  return {
    width: portraitSize * Math.min(portraitCount, MAX_PORTRAITS_PER_ROW) + PORTRAIT_GAP,
    height: portraitSize * Math.ceil(portraitCount / MAX_PORTRAITS_PER_ROW) + PORTRAIT_GAP,
  };
}

/** Shows one of eight directions, which is as much as a few shared points can tell. */
function placeCourse(
  group: DogGroup,
  portraitSize: number,
  { viewport }: LayoutOptions,
): CoursePlacement | null {
  const [{ motion }] = group.dogs;
  if (group.isCluster || !motion?.speedMPerS) return null;
  const rotationDeg = roundBearingDeg(motion.courseDeg - (viewport.headingDeg ?? 0) + 360);
  const { width, height } = getGroupSize(group, portraitSize);
  const radius = (height + COURSE_ARROW_BOX.height) / 2;
  const sine = Math.sin(toRadians(rotationDeg));
  const x = radius * sine + (Math.round(sine) * (width - height)) / 2;
  return { rotationDeg, offset: { x, y: -radius * Math.cos(toRadians(rotationDeg)) } };
}

function placeProminentGroup(space: MarkerSpace, group: DogGroup, options: LayoutOptions) {
  const fullSize = space.placeClearMarker(group.point, getGroupSize(group, PORTRAIT_SIZES.regular));
  const portraitSize = fullSize ? PORTRAIT_SIZES.regular : PORTRAIT_SIZES.compact;
  const { point, box } =
    fullSize ?? space.placeMarker(group.point, getGroupSize(group, portraitSize));
  const course = placeCourse(group, portraitSize, options);
  if (course)
    space.reserveBox(translatePoint(options.viewport, point, course.offset), COURSE_ARROW_BOX);
  return { marker: { ...group, point, portraitSize, course }, box };
}

function placeSmallGroup(space: MarkerSpace, group: DogGroup, options: LayoutOptions): DogMarker {
  const portraitSize = PORTRAIT_SIZES.small;
  const { point } = space.placeMarker(group.point, getGroupSize(group, portraitSize));
  return {
    ...group,
    point,
    portraitSize,
    captionSide: null,
    course: placeCourse(group, portraitSize, options),
  };
}

function placeDogCaptions(space: MarkerSpace, { dogs, isCluster }: DogGroup, box: Box) {
  if (isCluster) return null;
  const lines = dogs
    .slice(0, MAX_CAPTION_COUNT)
    .map((dog) => compact([dog.name, formatPrimaryTemperament(dog)]).join(' '));
  return space.placeCaption(box, lines);
}

export function layOutMarkers(dogs: ActiveDog[], layoutOptions: LayoutOptions): MarkerLayout {
  const priorityDogs = compact([layoutOptions.selectedDog, ...layoutOptions.priorityDogs]);
  const options = { ...layoutOptions, priorityDogs };
  const groups = sortBy(groupDogs(dogs, options), [(group) => getRank(group, options), 'id']);
  const [prominentGroups, smallGroups] = partition(groups, (group) => isProminent(group, options));

  const space = createMarkerSpace(options);
  space.reserveBox(options.position, USER_DOT_SIZE);
  if (options.endPoint) space.reserveBox(options.endPoint, PIN_SIZE);
  const placedPins = options.pins.map((pin) => ({
    ...pin,
    ...space.placeMarker(pin.point, pin.size ?? PIN_SIZE),
  }));
  const placedGroups = prominentGroups.map((group) => placeProminentGroup(space, group, options));

  // Captions come second, so that none displaces a pin or a prominent dog.
  const pinPlacements: MarkerLayout['pinPlacements'] = {};
  for (const { id, point, caption, box } of placedPins) {
    const captionSide = caption ? space.placeCaption(box, [caption]) : null;
    pinPlacements[id] = { point, captionSide };
  }
  const prominentMarkers = placedGroups.map(({ marker, box }) => ({
    ...marker,
    captionSide: placeDogCaptions(space, marker, box),
  }));
  const smallMarkers = smallGroups.map((group) => placeSmallGroup(space, group, options));
  return { dogMarkers: sortBy([...prominentMarkers, ...smallMarkers], ['id']), pinPlacements };
}
