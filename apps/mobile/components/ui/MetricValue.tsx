import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface MetricValueProps {
  value: string | number;
  unit?: string;
  label: string;
}

export function MetricValue({ value, unit, label }: MetricValueProps) {
  return (
    <View accessible style={styles.metric}>
      <View style={styles.valueLine}>
        <AppText variant="metric">{value}</AppText>
        {unit ? <AppText variant="secondary">{unit}</AppText> : null}
      </View>
      <AppText variant="label" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1, flexShrink: 1 },
  valueLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
