import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useTheme } from '../../hooks/core/use-theme';
import { useStoredValue } from '../../hooks/walking/use-stored-value';
import { formatQuantity } from '../../lib/i18n/format';
import {
  formatLoopName,
  LOOP_DURATIONS_MIN,
  type PreviewParams,
} from '../../lib/walking/preview-target';
import { storedRecentDestinations } from '../../lib/walking/recent-destinations';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { FloatingPanel } from '../ui/FloatingPanel';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { DestinationList } from './DestinationList';
import { PanelHeading } from './PanelHeading';
import { PlannedDestination } from './PlannedDestination';

const HEIGHT_RATIO = 0.72;

interface DestinationPanelProps {
  onSelect: (params: PreviewParams) => void;
}

function LoopChoices({ onSelect }: DestinationPanelProps) {
  const { t } = useTranslation('walking');
  const { colors } = useTheme();

  return (
    <View>
      <ListRow
        title={t('loop.title')}
        subtitle={t('loop.hint')}
        leading={<IconTile icon="autorenew" tone="green" />}
      />
      <View style={styles.durations}>
        {LOOP_DURATIONS_MIN.map((loopMinutes) => (
          <Touchable
            key={loopMinutes}
            aria-label={formatLoopName(loopMinutes)}
            onPress={() => onSelect({ loopMinutes })}
            style={[styles.duration, { backgroundColor: colors.controlFill }]}
          >
            <AppText variant="secondary" color="text" isStrong>
              {formatQuantity(loopMinutes, t('metrics.minutes'))}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export function DestinationPanel({ onSelect }: DestinationPanelProps) {
  const { t } = useTranslation('walking');
  const { height } = useWindowDimensions();
  const isTyping = useKeyboardState((state) => state.isVisible);
  const recentDestinations = useStoredValue(storedRecentDestinations);

  const header = (
    <View style={styles.header}>
      <ListGroup>
        <LoopChoices onSelect={onSelect} />
        <ListRow
          title={t('picker.justWalk')}
          subtitle={t('picker.justWalkHint')}
          leading={<IconTile icon="walk" tone="teal" />}
          onPress={() => onSelect({ isJustWalk: true })}
        />
      </ListGroup>
    </View>
  );

  return (
    <FloatingPanel
      surface="background"
      style={{ height: isTyping ? height : height * HEIGHT_RATIO }}
    >
      <PanelHeading title={t('picker.title')} />
      <DestinationList
        header={header}
        plannedSection={
          <PlannedDestination onSelect={(destination) => onSelect({ destination })} />
        }
        recentDestinations={recentDestinations}
        onSelect={(destination) => onSelect({ destination })}
      />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
  durations: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  duration: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
