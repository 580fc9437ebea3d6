import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

interface PanelHeadingProps {
  title: string;
  subtitle?: string | null;
  trailing?: ReactNode;
}

export function PanelHeading({ title, subtitle, trailing }: PanelHeadingProps) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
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
  text: { flex: 1, gap: spacing.xxs },
});
