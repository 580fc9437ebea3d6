import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function FirstDogRow() {
  const { t } = useTranslation('presence');
  const navigation = useAppNavigation();

  return (
    <ListRow
      isFlush
      title={t('firstDog.title')}
      subtitle={t('firstDog.message')}
      leading={<IconTile icon="dog" tone="blue" />}
      onPress={() => navigation.navigate('DogEditor', {})}
    />
  );
}
