import { useSearchAreaStore } from '../../stores/search-area-store';

/** The search areas entered on the walk that started at `walkStartedAt`, and not dismissed. */
export function useEnteredSearchAreas(walkStartedAt: number | undefined) {
  const state = useSearchAreaStore();
  if (state.walkStartedAt !== walkStartedAt) return [];
  return state.areas.filter(
    ({ id }) => state.enteredIds.includes(id) && !state.dismissedIds.includes(id),
  );
}
