import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { useIsTextLarge } from '../ui/use-is-text-large';

interface PanelHeadingProps {
  title: string;
  subtitle?: string | null;
  trailing?: ReactNode;
}

export function PanelHeading({ title, subtitle, trailing }: PanelHeadingProps) {
  const isTextLarge = useIsTextLarge();

  return (
    <View style={!isTextLarge && styles.row}>
      <View style={[styles.text, !isTextLarge && styles.rowText]}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { gap: spacing.xxs },
  rowText: { flex: 1 },
});
