import type { Dog } from '@crosspaws/domain/dogs/dog';
import { useTranslation } from 'react-i18next';
import { DogLoader } from '../../components/dogs/DogLoader';
import { DoseRow } from '../../components/health/DoseRow';
import { HealthListHeader } from '../../components/health/HealthListHeader';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroupItem } from '../../components/ui/ListGroupItem';
import { ListGroupLabel } from '../../components/ui/ListGroupLabel';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useVaccinationCardViewModel } from '../../hooks/health/use-vaccination-card-view-model';
import type { ScreenProps } from '../../navigation/route-params';

interface VaccinationCardProps {
  dog: Dog;
}

function VaccinationCard({ dog }: VaccinationCardProps) {
  const { t } = useTranslation('health');
  const { rows, openEditor, shareCard, isSharing } = useVaccinationCardViewModel(dog);
  const addAction = { label: t('card.add'), onPress: () => openEditor() };

  return (
    <Screen
      title={t('card.title')}
      headerAction={<IconButton icon="plus" {...addAction} />}
      footer={
        rows.items.length > 0 && (
          <Button
            icon="export-variant"
            label={t('card.share')}
            isLoading={isSharing}
            onPress={shareCard}
          />
        )
      }
    >
      <LiveFlatList
        isGrouped
        list={rows}
        ListHeaderComponent={<HealthListHeader dog={dog} />}
        emptyState={
          <StateMessage
            icon="needle"
            title={t('card.emptyTitle')}
            message={t('card.emptyMessage', { name: dog.name })}
            action={addAction}
          />
        }
        renderItem={({ item: { dose, badge, section, index, count } }) => (
          <>
            {index === 0 && <ListGroupLabel title={t(`card.${section}`)} />}
            <ListGroupItem index={index} count={count}>
              <DoseRow dose={dose} badge={badge} onEdit={() => openEditor(dose.id)} />
            </ListGroupItem>
          </>
        )}
      />
    </Screen>
  );
}

export function VaccinationCardScreen({ route }: ScreenProps<'VaccinationCard'>) {
  const { t } = useTranslation('health');

  return (
    <DogLoader isOwnerOnly dogId={route.params.dogId} title={t('card.title')}>
      {(dog) => <VaccinationCard dog={dog} />}
    </DogLoader>
  );
}
