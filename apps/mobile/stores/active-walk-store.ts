import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import type { WalkSummary } from '@crosspaws/domain/walk-history/walk-summary';
import type { Detour } from '@crosspaws/domain/walking/detour';
import type { ForecastDog, MayCrossDog } from '@crosspaws/domain/walking/dog-forecast';
import { EMPTY_FIX_FILTER, type FixFilter } from '@crosspaws/domain/walking/fix-filter';
import { INITIAL_PACE, type Pace } from '@crosspaws/domain/walking/pace';
import type { ProximityAlert } from '@crosspaws/domain/walking/proximity';
import type { Route } from '@crosspaws/domain/walking/route';
import type { Walk } from '@crosspaws/domain/walking/walk';
import { create } from 'zustand';
import type { DogsStatus } from './presence-store';
import type { SharingEndReason } from './sharing-store';

export type LocationStatus = 'ok' | 'lost' | 'approximate' | 'denied';

/** A period in which alerts cannot work. */
export interface Outage {
  cause: 'connection' | 'location';
  lastObservedAt: number;
  /** Whether a local notification has reported it. */
  isNotified: boolean;
}

export interface DetourOffer {
  /** Null unless it is a clear gain. */
  detour: Detour | null;
  /** Dogs that even the router's best route passes closely. */
  unavoidedDogs: ActiveDog[];
  hasFailed: boolean;
}

export const NO_DETOUR_OFFER: DetourOffer = { detour: null, unavoidedDogs: [], hasFailed: false };

export interface ActiveWalkState {
  /** Non-null while walking. */
  walk: Walk | null;
  route: Route | null;
  isLoadingRoute: boolean;
  locationStatus: LocationStatus;
  /** Every dog to draw. An unchanged dog keeps its identity. */
  activeDogs: ActiveDog[];
  /** By time to reach along the route; by distance without a route and after arrival. */
  listedDogs: ForecastDog[];
  mayCrossDogs: MayCrossDog[];
  dogsStatus: DogsStatus;
  alert: ProximityAlert | null;
  detourOffer: DetourOffer;
  /** A detour that the walk has just taken by itself. */
  routeChange: { detour: Detour; raisedAt: number } | null;
  /** Of the walk that just ended, until it is dismissed. */
  summary: WalkSummary | null;

  /** The user whose stored walk has been restored. */
  uid: string | null;
  fixFilter: FixFilter;
  pace: Pace;
  /** The latest search for a detour, with the dogs that were in the way. */
  detourCheck: { startedAt: number; dogIds: string[] } | null;
  outage: Outage | null;
  announcedSharingEnd: SharingEndReason | null;
  /** When tracking started or a fix was last accepted. */
  signalAt: number;
  savedAt: number;
}

/** Written only by `lib/walking`. */
export const useActiveWalkStore = create<ActiveWalkState>()(() => ({
  walk: null,
  route: null,
  isLoadingRoute: false,
  locationStatus: 'ok',
  activeDogs: [],
  listedDogs: [],
  mayCrossDogs: [],
  dogsStatus: 'loading',
  alert: null,
  detourOffer: NO_DETOUR_OFFER,
  routeChange: null,
  summary: null,
  uid: null,
  fixFilter: EMPTY_FIX_FILTER,
  pace: INITIAL_PACE,
  detourCheck: null,
  outage: null,
  announcedSharingEnd: null,
  signalAt: 0,
  savedAt: 0,
}));

/** Replaces the whole state with the initial one plus `values`. */
export function resetActiveWalk(values: Partial<ActiveWalkState> = {}): void {
  useActiveWalkStore.setState({ ...useActiveWalkStore.getInitialState(), ...values });
}
