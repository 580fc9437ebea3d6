import type { Dog } from '@crosspaws/domain/dogs/dog';
import { getDailyGoalMin } from '@crosspaws/domain/walk-history/daily-totals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DogLoader } from '../../components/dogs/DogLoader';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroupItem } from '../../components/ui/ListGroupItem';
import { ListGroupLabel } from '../../components/ui/ListGroupLabel';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { GoalSheet } from '../../components/walk-history/GoalSheet';
import { WalkRecordRow } from '../../components/walk-history/WalkRecordRow';
import { WeekCard } from '../../components/walk-history/WeekCard';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useWalkHistoryViewModel } from '../../hooks/walk-history/use-walk-history-view-model';
import { formatDay } from '../../lib/i18n/format';
import type { ScreenProps } from '../../navigation/route-params';

interface WalkHistoryProps {
  /** Without it, the screen lists all of the user's walks. */
  dog?: Dog;
}

function WalkHistory({ dog }: WalkHistoryProps) {
  const { t } = useTranslation('walk-history');
  const navigation = useAppNavigation();
  const dogId = dog?.id;
  const { now, rows, week } = useWalkHistoryViewModel(dogId);
  const [isEditingGoal, setIsEditingGoal] = useState(false);

  return (
    <Screen
      title={dog ? t('dogTitle', { name: dog.name }) : t('ownTitle')}
      headerAction={
        dog && (
          <IconButton icon="target" label={t('goal.edit')} onPress={() => setIsEditingGoal(true)} />
        )
      }
    >
      <LiveFlatList
        isGrouped
        list={rows}
        ListHeaderComponent={
          rows.status === 'ready' ? (
            <WeekCard week={week} goalMin={dog ? getDailyGoalMin(dog) : null} now={now} />
          ) : null
        }
        emptyState={
          <StateMessage
            icon="walk"
            tone="green"
            title={t('today.noWalks')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
            }}
          />
        }
        renderItem={({ item: { id, record, index, count } }) => (
          <>
            {index === 0 && <ListGroupLabel title={formatDay(record.startedAt, now)} />}
            <ListGroupItem index={index} count={count}>
              <WalkRecordRow
                record={record}
                onPress={() => navigation.navigate('RecordedWalk', { recordId: id, dogId })}
              />
            </ListGroupItem>
          </>
        )}
      />
      {dog && isEditingGoal && <GoalSheet dog={dog} onClose={() => setIsEditingGoal(false)} />}
    </Screen>
  );
}

export function WalkHistoryScreen({ route }: ScreenProps<'WalkHistory'>) {
  const { t } = useTranslation('walk-history');
  const { dogId } = route.params;
  if (dogId === undefined) return <WalkHistory />;

  return (
    <DogLoader isOwnerOnly dogId={dogId} title={t('title')}>
      {(dog) => <WalkHistory key={dog.id} dog={dog} />}
    </DogLoader>
  );
}
