import type { Dog } from '@crosspaws/domain/dogs/dog';
import { getDailyGoalMin, getDayTotals } from '@crosspaws/domain/walk-history/daily-totals';
import { useNow } from '../core/use-now';
import { useRecentWalks } from './use-walk-records';

export function useDailyProgress(dog: Dog) {
  const now = useNow();
  const { items, status, hasMore } = useRecentWalks();
  const records = items.filter(({ dogIds }) => dogIds.includes(dog.id));

  return {
    isLoaded: status === 'ready',
    walkedMin: getDayTotals(records, now).durationMin,
    goalMin: getDailyGoalMin(dog),
    lastWalk: records.at(0),
    hasNoWalks: status === 'ready' && records.length === 0 && !hasMore,
  };
}
