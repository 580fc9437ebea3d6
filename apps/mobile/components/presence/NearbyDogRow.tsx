import { getPrimaryTemperament } from '@crosspaws/domain/dogs/temperament';
import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { formatDogDirection, formatDogDistance } from '../../lib/presence/distance-text';
import { formatPrimaryTemperament } from '../../lib/presence/temperament-text';
import { useSessionStore } from '../../stores/session-store';
import { DogPortrait } from '../dogs/DogPortrait';
import { TemperamentTag } from '../dogs/TemperamentTag';
import { FriendMark } from '../friends/FriendMark';
import { ListRow } from '../ui/ListRow';

interface NearbyDogRowProps {
  dog: ActiveDog;
  onSelect: (dogId: string) => void;
}

export function NearbyDogRow({ dog, onSelect }: NearbyDogRowProps) {
  const { t } = useTranslation('friends');
  const whereabouts = useSessionStore(
    ({ fix }) =>
      fix && compact([formatDogDistance(fix, dog), formatDogDirection(fix, dog)]).join(' · '),
  );
  const temperament = getPrimaryTemperament(dog.temperament);
  const labelParts = [
    dog.name,
    formatPrimaryTemperament(dog),
    dog.isFriend && t('friendMark'),
    whereabouts,
  ];

  return (
    <ListRow
      isFlush
      title={dog.name}
      titleAccessory={
        <>
          {temperament && <TemperamentTag temperament={temperament} />}
          {dog.isFriend && <FriendMark />}
        </>
      }
      subtitle={whereabouts}
      label={compact(labelParts).join(', ')}
      leading={<DogPortrait dog={dog} />}
      onPress={() => onSelect(dog.id)}
    />
  );
}
