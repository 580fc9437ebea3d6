import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import type { ListedDog } from '@crosspaws/domain/walking/crossed-dogs';
import { EMPTY_FIX_FILTER, type FixFilter } from '@crosspaws/domain/walking/fix-filter';
import type { ProximityAlert } from '@crosspaws/domain/walking/proximity';
import type { Route } from '@crosspaws/domain/walking/route';
import type { Walk, WalkSummary } from '@crosspaws/domain/walking/walk';
import { create } from 'zustand';
import type { DogsStatus } from './presence-store';

export type LocationStatus = 'ok' | 'lost' | 'approximate' | 'denied';

interface ActiveWalkState {
  /** Non-null while walking. */
  walk: Walk | null;
  route: Route | null;
  isLoadingRoute: boolean;
  locationStatus: LocationStatus;
  /** Every dog to draw. An unchanged dog keeps its identity. */
  activeDogs: ActiveDog[];
  /** By time to reach along the route; by distance without a route and after arrival. */
  listedDogs: ListedDog[];
  dogsStatus: DogsStatus;
  alert: ProximityAlert | null;
  /** Of the walk that just ended, until it is dismissed. */
  summary: WalkSummary | null;

  /** The user whose stored walk has been restored. */
  uid: string | null;
  fixFilter: FixFilter;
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
  dogsStatus: 'loading',
  alert: null,
  summary: null,
  uid: null,
  fixFilter: EMPTY_FIX_FILTER,
  signalAt: 0,
  savedAt: 0,
}));

/** Replaces the whole state with the initial one plus `values`. */
export function resetActiveWalk(values: Partial<ActiveWalkState> = {}): void {
  useActiveWalkStore.setState({ ...useActiveWalkStore.getInitialState(), ...values });
}
