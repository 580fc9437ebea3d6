import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { SharingToggle } from '../presence/SharingToggle';
import { AppText } from '../ui/AppText';

interface PanelHeadingProps {
  title: string;
  subtitle?: string | null;
}

/** A panel's title, beside the sharing toggle. */
export function PanelHeading({ title, subtitle }: PanelHeadingProps) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      <SharingToggle />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
