import { isWarningTemperament, type Temperament } from '@crosspaws/domain/dogs/temperament';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/tokens';
import { Tag } from '../ui/Tag';

export const TEMPERAMENT_TONES: Record<Temperament, Tone> = {
  friendly: 'green',
  playful: 'blue',
  calm: 'teal',
  shy: 'purple',
  reactive: 'amber',
  'not-with-dogs': 'amber',
};

interface TemperamentTagProps {
  temperament: Temperament;
}

export function TemperamentTag({ temperament }: TemperamentTagProps) {
  const { t } = useTranslation('dogs');

  return (
    <Tag
      label={t(`temperament.${temperament}`)}
      tone={TEMPERAMENT_TONES[temperament]}
      icon={isWarningTemperament(temperament) ? 'alert' : undefined}
    />
  );
}
