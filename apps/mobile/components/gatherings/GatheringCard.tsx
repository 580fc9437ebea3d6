import type { Gathering } from '@crosspaws/domain/gatherings/gathering';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { useDistanceText } from '../../hooks/gatherings/use-distance-text';
import { formatPlaceName } from '../../lib/gatherings/gathering-place';
import { formatMinutes, formatTimeOfDay } from '../../lib/i18n/format';
import type { Synced } from '../../lib/offline/pending-changes';
import { sizes, spacing } from '../../theme/tokens';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

interface GatheringCardProps {
  gathering: Synced<Gathering>;
  title: string;
  picture: ReactNode;
  attendanceText: string;
  tags: ReactNode;
  onPress: () => void;
}

export function GatheringCard({
  gathering,
  title,
  picture,
  attendanceText,
  tags,
  onPress,
}: GatheringCardProps) {
  const { colors } = useTheme();
  const distance = useDistanceText(gathering);

  return (
    <Card onPress={onPress}>
      <View style={styles.summary}>
        {picture}
        <View style={styles.text}>
          <AppText variant="caption" color="accent" isStrong>
            {`${formatTimeOfDay(gathering.startAt)} · ${formatMinutes(gathering.durationMin)}`}
          </AppText>
          <AppText variant="headline">{title}</AppText>
          <AppText variant="caption">{`${formatPlaceName(gathering)} · ${distance}`}</AppText>
        </View>
      </View>
      <View style={styles.footer}>
        <View style={styles.attendance}>
          <Icon name="account-multiple" size={sizes.iconSmall} color={colors.secondaryText} />
          <AppText variant="caption">{attendanceText}</AppText>
        </View>
        {tags}
        <WriteStatusLabel status={gathering.writeStatus} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  attendance: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
