import { getBearingDeg, movePoint, type Point } from '@crosspaws/domain/geo/point';
import type { LocationPermission } from '@crosspaws/mobile/services/location/location-service';
import { useActiveWalkStore } from '@crosspaws/mobile/stores/active-walk-store';
import { create } from 'zustand';
import { DEMO_POSITION } from '../../seed/logins';
import { advanceWalker, getWaypoints, type Walker } from './walker-motion';

const WRONG_TURN_LENGTH_M = 300;
const WRONG_TURN_ANGLE_DEG = -120;

export interface SimulatorSettings {
  /** A multiple of walking speed; 0 pauses the walker. */
  speedFactor: number;
  permission: LocationPermission;
  isGpsLost: boolean;
}

interface SimulatorState extends SimulatorSettings {
  walker: Walker;
  /** The polyline that `walker.waypoints` was taken from. */
  polyline: Point[] | null;
}

function getRoutePolyline(): Point[] | null {
  return useActiveWalkStore.getState().route?.polyline ?? null;
}

function createStandingState(position: Point) {
  return { walker: { position, headingDeg: null, waypoints: null }, polyline: null };
}

export const useSimulatorStore = create<SimulatorState>(() => ({
  ...createStandingState(DEMO_POSITION),
  speedFactor: 3,
  permission: 'granted',
  isGpsLost: false,
}));

export function configureSimulator(settings: Partial<SimulatorSettings>): void {
  useSimulatorStore.setState(settings);
}

export function setWalkerPosition(position: Point): void {
  useSimulatorStore.setState(createStandingState(position));
}

/** Turns the walker away from its destination, until the app supplies a new polyline. */
export function takeWrongTurn(): void {
  const { walker } = useSimulatorStore.getState();
  const polyline = getRoutePolyline();
  const destination = polyline?.at(-1);
  const courseDeg = destination ? getBearingDeg(walker.position, destination) : walker.headingDeg;
  const bearingDeg = (courseDeg ?? 0) + WRONG_TURN_ANGLE_DEG;
  const waypoint = movePoint(walker.position, WRONG_TURN_LENGTH_M, bearingDeg);
  useSimulatorStore.setState({ polyline, walker: { ...walker, waypoints: [waypoint] } });
}

/** Moves the walker by `distanceM`, first joining the app's route if it is new. */
export function moveWalker(distanceM: number): void {
  const polyline = getRoutePolyline();
  const { walker, polyline: previousPolyline } = useSimulatorStore.getState();
  const isSameRoute = polyline === previousPolyline;
  const waypoints = isSameRoute
    ? walker.waypoints
    : polyline && getWaypoints(walker.position, polyline);
  useSimulatorStore.setState({
    polyline,
    walker: advanceWalker({ ...walker, waypoints }, distanceM),
  });
}
