import type { Destination } from '@crosspaws/domain/walking/destination';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { spacing } from '../../theme/tokens';
import { FloatingPanel } from '../ui/FloatingPanel';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { DestinationList } from './DestinationList';
import { PanelHeading } from './PanelHeading';
import { PlannedDestination } from './PlannedDestination';

const HEIGHT_RATIO = 0.72;

interface DestinationPanelProps {
  onSelect: (destination: Destination) => void;
  onJustWalk: () => void;
}

export function DestinationPanel({ onSelect, onJustWalk }: DestinationPanelProps) {
  const { t } = useTranslation('walking');
  const { height } = useWindowDimensions();
  const isTyping = useKeyboardState((state) => state.isVisible);

  const header = (
    <View style={styles.header}>
      <ListGroup>
        <ListRow
          title={t('picker.justWalk')}
          subtitle={t('picker.justWalkHint')}
          leading={<IconTile icon="walk" tone="teal" />}
          onPress={onJustWalk}
        />
      </ListGroup>
      <PlannedDestination onSelect={onSelect} />
    </View>
  );

  return (
    <FloatingPanel
      surface="background"
      style={{ height: isTyping ? height : height * HEIGHT_RATIO }}
    >
      <PanelHeading title={t('picker.title')} />
      <DestinationList header={header} onSelect={onSelect} />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.sm },
});
