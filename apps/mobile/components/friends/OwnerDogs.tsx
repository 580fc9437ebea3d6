import { useTranslation } from 'react-i18next';
import { useLiveList } from '../../hooks/core/use-live-list';
import { getOwnerDogsQuery } from '../../lib/dogs/dog-queries';
import { LoadStateView } from '../offline/LoadStateView';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface OwnerDogsProps {
  ownerId: string;
}

export function OwnerDogs({ ownerId }: OwnerDogsProps) {
  const { t } = useTranslation('friends');
  const dogs = useLiveList(getOwnerDogsQuery(ownerId));
  if (dogs.status !== 'ready') return <LoadStateView state={dogs} />;

  return (
    <ListGroup>
      {dogs.items.length === 0 && (
        <ListRow title={t('profile.noDogs')} leading={<IconTile icon="paw" tone="neutral" />} />
      )}
      {dogs.items.map((dog) => (
        <ListRow key={dog.id} title={dog.name} />
      ))}
    </ListGroup>
  );
}
