import type { Dog } from '@crosspaws/domain/dogs/dog';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useNow } from '../../hooks/core/use-now';
import { useDailyProgress } from '../../hooks/walk-history/use-daily-progress';
import { formatLatestWalkTime } from '../../lib/walk-history/walk-text';
import { ListRow } from '../ui/ListRow';
import { GoalRing } from './GoalRing';

interface DailyProgressRowProps {
  dog: Dog;
  showsName?: boolean;
  isFlush?: boolean;
}

/** Today's minutes against the dog's goal, and its last walk. Opens its history. */
export function DailyProgressRow({ dog, showsName, isFlush }: DailyProgressRowProps) {
  const { t } = useTranslation('walk-history');
  const navigation = useAppNavigation();
  const now = useNow();
  const { isLoaded, walkedMin, goalMin, lastWalk, hasNoWalks } = useDailyProgress(dog);
  const details = compact([
    showsName && isLoaded && dog.name,
    lastWalk
      ? formatLatestWalkTime(lastWalk, now)
      : t(hasNoWalks ? 'today.noWalks' : 'today.viewAll'),
  ]);

  return (
    <ListRow
      isFlush={isFlush}
      title={
        isLoaded ? t('today.progress', { walkedMin, goalMin }) : t('dogTitle', { name: dog.name })
      }
      subtitle={details.join(' · ')}
      leading={<GoalRing dog={dog} fraction={walkedMin / goalMin} />}
      onPress={() => navigation.navigate('WalkHistory', { dogId: dog.id })}
    />
  );
}
