import type { Temperament } from '@crosspaws/domain/dogs/temperament';
import { TagRow } from '../ui/TagRow';
import { TemperamentTag } from './TemperamentTag';

interface TemperamentTagsProps {
  temperaments: readonly Temperament[];
}

export function TemperamentTags({ temperaments }: TemperamentTagsProps) {
  if (temperaments.length === 0) return null;

  return (
    <TagRow>
      {temperaments.map((temperament) => (
        <TemperamentTag key={temperament} temperament={temperament} />
      ))}
    </TagRow>
  );
}
