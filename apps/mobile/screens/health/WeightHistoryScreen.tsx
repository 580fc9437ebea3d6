import type { Dog } from '@crosspaws/domain/dogs/dog';
import { isWeightRecord } from '@crosspaws/domain/health/health-record';
import { useTranslation } from 'react-i18next';
import { DogLoader } from '../../components/dogs/DogLoader';
import { HealthListHeader } from '../../components/health/HealthListHeader';
import { RecordList } from '../../components/health/RecordList';
import { WeightSummary } from '../../components/health/WeightSummary';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useHealthRecords } from '../../hooks/health/use-health-data';
import type { ScreenProps } from '../../navigation/route-params';

interface WeightHistoryProps {
  dog: Dog;
}

function WeightHistory({ dog }: WeightHistoryProps) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const records = useHealthRecords(dog.id, 'weight');
  const weights = records.items.filter(isWeightRecord);
  const addAction = {
    label: t('weight.add'),
    onPress: () => navigation.navigate('HealthRecordEditor', { dogId: dog.id, kind: 'weight' }),
  };

  return (
    <Screen title={t('kind.weight')} headerAction={<IconButton icon="plus" {...addAction} />}>
      <RecordList
        records={{ ...records, items: weights }}
        header={
          <HealthListHeader dog={dog}>
            <WeightSummary weights={weights} />
          </HealthListHeader>
        }
        emptyState={
          <StateMessage
            icon="scale-bathroom"
            tone="teal"
            title={t('weight.emptyTitle')}
            message={t('weight.emptyMessage', { name: dog.name })}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}

export function WeightHistoryScreen({ route }: ScreenProps<'WeightHistory'>) {
  const { t } = useTranslation('health');

  return (
    <DogLoader isOwnerOnly dogId={route.params.dogId} title={t('kind.weight')}>
      {(dog) => <WeightHistory dog={dog} />}
    </DogLoader>
  );
}
