import type { Dog } from '@crosspaws/domain/dogs/dog';
import { isWeightRecord, type WeightRecord } from '@crosspaws/domain/health/health-record';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DogLoader } from '../../components/dogs/DogLoader';
import { HealthListHeader } from '../../components/health/HealthListHeader';
import { RecordList } from '../../components/health/RecordList';
import { WeightChart } from '../../components/health/WeightChart';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useHealthRecords } from '../../hooks/health/use-health-data';
import { formatWeight, formatWeightChange } from '../../lib/health/weight-text';
import type { ScreenProps } from '../../navigation/route-params';

interface WeightSummaryProps {
  /** Newest first. */
  weights: WeightRecord[];
}

function WeightSummary({ weights }: WeightSummaryProps) {
  const { t } = useTranslation('health');
  const latest = weights.at(0);
  const previous = weights.at(1);
  if (!latest) return null;

  return (
    <Card>
      <View>
        <AppText variant="metric">{formatWeight(latest.weightKg)}</AppText>
        <AppText variant="secondary">
          {previous ? formatWeightChange(previous, latest) : t('weight.chartHint')}
        </AppText>
      </View>
      {previous && <WeightChart weights={weights} />}
    </Card>
  );
}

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
