import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useHasPreciseLocation } from '../../hooks/map/use-has-precise-location';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FloatingPanel } from '../ui/FloatingPanel';
import { EmptyMapMessage } from './EmptyMapMessage';
import { SharingRow } from './SharingRow';

interface BrowsePanelProps {
  isEmpty: boolean;
  onStartWalk: () => void;
}

export function BrowsePanel({ isEmpty, onStartWalk }: BrowsePanelProps) {
  const { t } = useTranslation('walking');
  const navigation = useAppNavigation();
  const hasPreciseLocation = useHasPreciseLocation();

  return (
    <FloatingPanel>
      <ScrollView alwaysBounceVertical={false}>
        {isEmpty && <EmptyMapMessage />}
        <SharingRow />
      </ScrollView>
      <ButtonRow>
        <Button
          variant="success"
          icon="walk"
          label={t('startWalk')}
          isDisabled={!hasPreciseLocation}
          onPress={onStartWalk}
        />
        <Button
          variant="secondary"
          label={t('planWalk')}
          onPress={() => navigation.navigate('PlannedWalkEditor', {})}
        />
      </ButtonRow>
    </FloatingPanel>
  );
}
