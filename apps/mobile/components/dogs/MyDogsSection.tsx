import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useMyDogs } from '../../hooks/dogs/use-dogs';
import { DueDoseTags } from '../health/DueDoseTags';
import { LoadStateView } from '../offline/LoadStateView';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { DogRow } from './DogRow';

export function MyDogsSection() {
  const { t } = useTranslation('dogs');
  const navigation = useAppNavigation();
  const dogs = useMyDogs();

  return (
    <>
      <SectionLabel title={t('myDogs.title')} />
      {dogs.status !== 'ready' && <LoadStateView state={dogs} />}
      <ListGroup>
        {dogs.items.map((dog) => (
          <DogRow key={dog.id} dog={dog}>
            <DueDoseTags dogId={dog.id} />
            <WriteStatusLabel status={dog.writeStatus} />
          </DogRow>
        ))}
        <ListRow
          title={t('myDogs.add')}
          subtitle={dogs.items.length === 0 ? t('myDogs.emptyHint') : null}
          leading={<IconTile icon="plus" tone="blue" />}
          onPress={() => navigation.navigate('DogEditor', {})}
        />
      </ListGroup>
    </>
  );
}
