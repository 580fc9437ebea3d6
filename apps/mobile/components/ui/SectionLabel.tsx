import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import type { LabeledAction } from './types';

interface SectionLabelProps {
  title: string;
  action?: LabeledAction;
}

export function SectionLabel({ title, action }: SectionLabelProps) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="secondary" color="accent" isStrong>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  title: { flex: 1 },
  // The negative margin keeps a full-size touch target from making the row taller.
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
