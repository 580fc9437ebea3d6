import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { SectionLabel } from './SectionLabel';

interface ListGroupLabelProps {
  title: string;
}

/** The label above a section of `ListGroupItem` rows, whose list has no gap of its own. */
export function ListGroupLabel({ title }: ListGroupLabelProps) {
  return (
    <View style={styles.label}>
      <SectionLabel title={title} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: spacing.md },
});
