import { StyleSheet, View } from 'react-native';
import { useNextDose } from '../../hooks/health/use-health-data';
import { spacing } from '../../theme/tokens';
import { Tag } from '../ui/Tag';

interface DueDoseTagProps {
  dogId: string;
}

/** Renders nothing unless one of the dog's vaccinations is due or overdue. */
export function DueDoseTag({ dogId }: DueDoseTagProps) {
  const { dose, badge } = useNextDose(dogId);
  if (!dose || !badge?.needsAttention) return null;

  return (
    <View style={styles.row}>
      <Tag icon="needle" tone={badge.tone} label={`${dose.vaccine} · ${badge.label}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingTop: spacing.xs },
});
