import { useTranslation } from 'react-i18next';
import { CareCardSection } from '../../components/care/CareCardSection';
import { MedicationSections } from '../../components/care/MedicationSections';
import { LoadStateScreen } from '../../components/offline/LoadStateScreen';
import { LoadStateView } from '../../components/offline/LoadStateView';
import { IconButton } from '../../components/ui/IconButton';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { StateMessage } from '../../components/ui/StateMessage';
import { useCaredDogs, useMedications } from '../../hooks/care/use-care-data';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import type { CaredDog } from '../../lib/care/cared-dog';
import type { ScreenProps } from '../../navigation/route-params';

interface DogCareProps {
  dog: CaredDog;
}

function DogCare({ dog }: DogCareProps) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const medications = useMedications(dog);
  const addAction = dog.grant
    ? undefined
    : {
        label: t('medications.add'),
        onPress: () => navigation.navigate('MedicationEditor', { dogId: dog.id }),
      };

  return (
    <Screen
      title={t('dogTitle', { name: dog.name })}
      headerAction={addAction && <IconButton icon="plus" {...addAction} />}
    >
      <ScrollContent>
        {medications.status !== 'ready' && <LoadStateView state={medications} />}
        {medications.status === 'ready' && medications.items.length === 0 && (
          <>
            <SectionLabel title={t('medications.title')} />
            <ListGroup>
              <ListRow
                title={t('medications.emptyTitle')}
                subtitle={addAction && t('medications.emptyMessage')}
                leading={<IconTile icon="pill" tone="green" />}
                onPress={addAction?.onPress}
              />
            </ListGroup>
          </>
        )}
        <MedicationSections medications={medications.items} />
        <CareCardSection dog={dog} />
      </ScrollContent>
    </Screen>
  );
}

export function DogCareScreen({ route }: ScreenProps<'DogCare'>) {
  const { t } = useTranslation('care');
  const dogs = useCaredDogs();
  const dog = dogs.items.find(({ id }) => id === route.params.dogId);

  if (dog) return <DogCare dog={dog} />;
  if (dogs.status !== 'ready') return <LoadStateScreen title={t('title')} state={dogs} />;
  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <StateMessage
          icon="lock"
          title={t('access.endedTitle')}
          message={t('access.endedMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}
