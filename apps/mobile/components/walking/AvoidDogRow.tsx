import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import { shouldAvoidDog, type Avoidance } from '@crosspaws/domain/walking/avoidance';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/IconTile';
import { Separator } from '../ui/Separator';
import { SwitchRow } from '../ui/SwitchRow';

interface AvoidDogRowProps {
  dog: DogSummary;
  avoidance: Avoidance;
  onChange: (dogId: string, isMarked: boolean) => void;
}

export function AvoidDogRow({ dog, avoidance, onChange }: AvoidDogRowProps) {
  const { t } = useTranslation('walking');
  const isAutomatic = shouldAvoidDog(dog, { ...avoidance, markedDogIds: [] });

  return (
    <>
      <Separator />
      <SwitchRow
        isFlush
        title={t('detour.mark', { name: dog.name })}
        subtitle={t(isAutomatic ? 'detour.markedAutomatically' : 'detour.markHint')}
        leading={<IconTile icon="directions-fork" tone="amber" />}
        value={shouldAvoidDog(dog, avoidance)}
        isDisabled={isAutomatic}
        onChange={(isMarked) => onChange(dog.id, isMarked)}
      />
    </>
  );
}
