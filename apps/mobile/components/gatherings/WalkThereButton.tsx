import type { Gathering } from '@crosspaws/domain/gatherings/gathering';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { toGatheringDestination } from '../../lib/gatherings/gathering-place';
import { Button } from '../ui/Button';

interface WalkThereButtonProps {
  gathering: Gathering;
  variant: 'success' | 'secondary';
}

export function WalkThereButton({ gathering, variant }: WalkThereButtonProps) {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();

  function openRoutePreview() {
    const destination = toGatheringDestination(gathering);
    navigation.popTo('Tabs', { screen: 'Map', params: { destination } });
  }

  return (
    <Button variant={variant} icon="walk" label={t('place.walkThere')} onPress={openRoutePreview} />
  );
}
