import type { Point } from '@crosspaws/domain/geo/point';
import type { LegDestination } from '@crosspaws/domain/walking/destination';
import type { LoopRequest, Route } from '@crosspaws/domain/walking/route';
import { range } from 'es-toolkit/math';

export const WALKER_UID = 'ana';

const DAY_COUNT = 30;
const RAINY_DAY_AGES = [9, 17, 18];
const START: Point = { lat: -34.9055, lng: -56.1505 };

export interface SeedCourse {
  request: { origin: Point; destination?: Point; loop?: LoopRequest };
  /** Null for "Just walk". */
  destination: LegDestination | null;
  dogIds: string[];
  stayMin: number;
}

export interface SeedWalk {
  id: string;
  ageDays: number;
  /** Since local midnight. */
  startMin: number;
  course: SeedCourse;
}

function createLoop(lengthM: number, variant: number): SeedCourse {
  const loop = { lengthM, variant };
  return {
    request: { origin: START, loop },
    destination: { ...START, name: 'Loop', parkId: null, loop },
    dogIds: ['biscuit', 'luna'],
    stayMin: 0,
  };
}

function createOutAndBack(name: string, point: Point, stayMin: number): SeedCourse {
  return {
    request: { origin: START, destination: point },
    destination: { ...point, name, parkId: null },
    dogIds: ['biscuit'],
    stayMin,
  };
}

const MORNING_COURSES = [createLoop(1700, 0), createLoop(1500, 1), createLoop(2000, 2)];
const EVENING_COURSES = [
  createOutAndBack('The swimming spot', { lat: -34.9155, lng: -56.1708 }, 5),
  createOutAndBack('Plaza Florencio Sánchez', { lat: -34.9086, lng: -56.1541 }, 24),
  { ...createLoop(900, 0), destination: null },
  createLoop(2600, 1),
  createOutAndBack('Playa Pocitos', { lat: -34.9118, lng: -56.1465 }, 12),
];

export const SEED_COURSES = [...MORNING_COURSES, ...EVENING_COURSES];

/** Shared by the seed, which writes the records, and the dev app, which writes their tracks. */
export const SEED_WALKS: SeedWalk[] = range(DAY_COUNT).flatMap((ageDays) => {
  const morningWalk = {
    id: `morning-walk-${ageDays}`,
    ageDays,
    startMin: 7 * 60 + 40 - ((ageDays * 7) % 25),
    course: MORNING_COURSES[ageDays % MORNING_COURSES.length],
  };
  const eveningWalk = {
    id: `evening-walk-${ageDays}`,
    ageDays,
    startMin: 17 * 60 + 12 + ((ageDays * 23) % 90),
    course: EVENING_COURSES[ageDays % EVENING_COURSES.length],
  };
  return RAINY_DAY_AGES.includes(ageDays) ? [morningWalk] : [morningWalk, eveningWalk];
});

export function getCourseTrack({ request }: SeedCourse, { polyline }: Route): Point[][] {
  return [request.loop ? polyline : [...polyline, ...[...polyline].reverse()]];
}
