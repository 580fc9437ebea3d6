import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { formatDogDirection, formatDogDistance } from '../../lib/presence/distance-text';
import { formatPrimaryTemperament } from '../../lib/presence/temperament-text';
import { useSessionStore } from '../../stores/session-store';
import { ActiveDogRow } from './ActiveDogRow';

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
  const labelParts = [
    dog.name,
    formatPrimaryTemperament(dog),
    dog.isFriend && t('friendMark'),
    whereabouts,
  ];

  return (
    <ActiveDogRow
      dog={dog}
      subtitle={whereabouts}
      label={compact(labelParts).join(', ')}
      onSelect={onSelect}
    />
  );
}
