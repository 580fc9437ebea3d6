import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { spacing, type Tone } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { useIsTextLarge } from '../ui/use-is-text-large';

interface ExplanationCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
  onOpenLink?: () => void;
}

export function ExplanationCard({ icon, tone, title, text, onOpenLink }: ExplanationCardProps) {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();

  return (
    <Card onPress={onOpenLink} style={styles.card}>
      <View style={styles.header}>
        {!isTextLarge && <IconTile icon={icon} tone={tone} />}
        <AppText role="heading" variant="headline" style={styles.title}>
          {title}
        </AppText>
        {onOpenLink && <Icon name="open-in-new" color={colors.accent} />}
      </View>
      <AppText variant="secondary">{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
