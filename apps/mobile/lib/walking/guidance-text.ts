import { SECOND_MS } from '@crosspaws/domain/core/time';
import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import { matchLastStretch } from '@crosspaws/domain/walking/arrival';
import { getCompassDirection } from '@crosspaws/domain/walking/compass';
import { isReturnLeg, type LegDestination } from '@crosspaws/domain/walking/destination';
import { getPointAtOffset } from '@crosspaws/domain/walking/polyline';
import { getRouteGuidance } from '@crosspaws/domain/walking/progress';
import { isOffRoute } from '@crosspaws/domain/walking/reroute';
import type { Route, Turn } from '@crosspaws/domain/walking/route';
import { findRejoinOffsetM } from '@crosspaws/domain/walking/via-points';
import type { Walk } from '@crosspaws/domain/walking/walk';
import { secondsInMinute } from 'date-fns/constants';
import { formatLength, formatMinutes, formatTimeOfDay } from '../i18n/format';
import { i18n } from '../i18n/i18n';

const IMMINENT_TURN_M = 10;
/** About two lines on a narrow phone. */
const MAX_TITLE_LENGTH = 40;

const t = i18n.getFixedT(null, ['walking', 'proximity']);

export interface Instruction {
  kind: Turn['direction'] | 'destination' | 'compass' | 'just-walk';
  title: string;
  detail: string | null;
}

interface WalkState {
  walk: Walk;
  route: Route | null;
  isLoadingRoute: boolean;
  position: Point | null;
}

/** Never 0, which would read as "already there". */
export function toWalkingMinutes(durationS: number): number {
  return Math.max(1, Math.round(durationS / secondsInMinute));
}

export function formatWalkingTime(durationS: number): string {
  return formatMinutes(toWalkingMinutes(durationS));
}

export function formatArrivalTime(remainingS: number, now: number): string {
  return formatTimeOfDay(now + remainingS * SECOND_MS);
}

function getStraightLineValues(position: Point, target: Point) {
  return {
    distance: formatLength(getDistanceM(position, target)),
    direction: t(`compass.${getCompassDirection(position, target)}`),
  };
}

export function formatStraightLine(position: Point, destination: Point): string {
  return t('route.straightLine', getStraightLineValues(position, destination));
}

export function formatArrivalTitle(destination: LegDestination): string {
  if (isReturnLeg(destination)) return t('legs.arrived');
  return t('proximity:arrival.title', { name: destination.name });
}

function formatWayBack(route: Route, progressM: number, position: Point): string {
  const rejoinPoint = getPointAtOffset(
    route.polyline,
    findRejoinOffsetM(route, progressM, position),
  );
  return t('route.wayBack', getStraightLineValues(position, rejoinPoint));
}

function formatDistanceAhead(distanceM: number): string {
  if (distanceM < IMMINENT_TURN_M) return t('guidance.now');
  return t('guidance.inDistance', { distance: formatLength(distanceM) });
}

function formatFinalStep(route: Route, destination: LegDestination): string {
  if (route.isRetrace) return t('guidance.retrace');
  if (isReturnLeg(destination)) return t('guidance.continueToStart');
  return t('guidance.continueTo', { name: destination.name });
}

function getRouteInstruction(
  route: Route,
  progressM: number,
  destination: LegDestination,
): Instruction {
  const { nextTurn, remainingM } = getRouteGuidance(route, progressM);
  if (!nextTurn) {
    const title = formatFinalStep(route, destination);
    return { kind: 'destination', title, detail: formatDistanceAhead(remainingM) };
  }
  const { direction, streetName: street, distanceM } = nextTurn;
  const title = street ? t(`turnOnto.${direction}`, { street }) : t(`turn.${direction}`);
  const detail = formatDistanceAhead(distanceM);
  if (!street || title.length <= MAX_TITLE_LENGTH) return { kind: direction, title, detail };
  return { kind: direction, title: t(`turn.${direction}`), detail: `${detail} · ${street}` };
}

/** What the user should do next. */
export function getInstruction({ walk, route, isLoadingRoute, position }: WalkState): Instruction {
  const { destination } = walk;
  if (!destination) {
    return {
      kind: 'just-walk',
      title: t('guidance.justWalking'),
      detail: t('guidance.justWalkingHint'),
    };
  }
  const { name } = destination;
  if (walk.hasArrived) {
    const title = formatArrivalTitle(destination);
    return { kind: 'destination', title, detail: t('proximity:arrival.body') };
  }

  if (!route) {
    return {
      kind: 'compass',
      title: name,
      detail: position && formatStraightLine(position, destination),
    };
  }
  if (isOffRoute(walk)) {
    const title = t(isLoadingRoute ? 'route.rerouting' : 'route.offRoute');
    return {
      kind: 'compass',
      title,
      detail: position && formatWayBack(route, walk.progressM, position),
    };
  }
  if (position && matchLastStretch(route, walk.progressM, position) !== null) {
    const detail = formatStraightLine(position, route.polyline[route.polyline.length - 1]);
    return { kind: 'compass', title: t('guidance.lastStretch', { name }), detail };
  }
  return getRouteInstruction(route, walk.progressM, destination);
}
