import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { DogPortrait } from '../dogs/DogPortrait';
import { ListRow } from '../ui/ListRow';

interface DogCareRowProps {
  dog: DogSummary;
  /** Defaults to a summary of what the screen holds. */
  subtitle?: string;
}

export function DogCareRow({ dog, subtitle }: DogCareRowProps) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={t('dogTitle', { name: dog.name })}
      subtitle={subtitle ?? t('summary')}
      leading={<DogPortrait dog={dog} />}
      onPress={() => navigation.navigate('DogCare', { dogId: dog.id })}
    />
  );
}
