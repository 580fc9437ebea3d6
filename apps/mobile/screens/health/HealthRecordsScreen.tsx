import type { Dog } from '@crosspaws/domain/dogs/dog';
import { recordKindSchema, type RecordKind } from '@crosspaws/domain/health/health-record';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DogLoader } from '../../components/dogs/DogLoader';
import { HealthListHeader } from '../../components/health/HealthListHeader';
import { RecordList } from '../../components/health/RecordList';
import { FilterChips } from '../../components/ui/FilterChips';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import type { ChoiceOption } from '../../components/ui/types';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useHealthRecords } from '../../hooks/health/use-health-data';
import type { ScreenProps } from '../../navigation/route-params';

type KindFilter = RecordKind | 'all';

interface HealthRecordsProps {
  dog: Dog;
}

function HealthRecords({ dog }: HealthRecordsProps) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<KindFilter>('all');
  const kind = filter === 'all' ? undefined : filter;
  const records = useHealthRecords(dog.id, kind);
  const filterOptions: ChoiceOption<KindFilter>[] = [
    { value: 'all', label: t('records.all') },
    ...recordKindSchema.options.map((value) => ({ value, label: t(`kind.${value}`) })),
  ];
  const addAction = {
    label: t('records.add'),
    onPress: () => navigation.navigate('HealthRecordEditor', { dogId: dog.id, kind }),
  };

  return (
    <Screen title={t('records.title')} headerAction={<IconButton icon="plus" {...addAction} />}>
      <RecordList
        records={records}
        header={
          <HealthListHeader dog={dog}>
            {(kind !== undefined || records.items.length > 0) && (
              <FilterChips
                label={t('records.filter')}
                options={filterOptions}
                value={filter}
                onChange={setFilter}
              />
            )}
          </HealthListHeader>
        }
        emptyState={
          <StateMessage
            icon="stethoscope"
            tone="purple"
            title={kind ? t('records.emptyKindTitle') : t('records.emptyTitle')}
            message={t('records.emptyMessage', { name: dog.name })}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}

export function HealthRecordsScreen({ route }: ScreenProps<'HealthRecords'>) {
  const { t } = useTranslation('health');

  return (
    <DogLoader isOwnerOnly dogId={route.params.dogId} title={t('records.title')}>
      {(dog) => <HealthRecords dog={dog} />}
    </DogLoader>
  );
}
