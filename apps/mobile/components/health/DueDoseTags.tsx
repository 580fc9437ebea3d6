import { StyleSheet, View } from 'react-native';
import { useCurrentDoses } from '../../hooks/health/use-health-data';
import { spacing } from '../../theme/tokens';
import { Tag } from '../ui/Tag';
import { TagRow } from '../ui/TagRow';

interface DueDoseTagsProps {
  dogId: string;
}

/** One tag for each of the dog's vaccinations that is due or overdue. */
export function DueDoseTags({ dogId }: DueDoseTagsProps) {
  const { dueDoses } = useCurrentDoses(dogId);
  if (dueDoses.length === 0) return null;

  return (
    <View style={styles.tags}>
      <TagRow>
        {dueDoses.map(({ id, vaccine, badge }) => (
          <Tag key={id} icon="needle" tone={badge.tone} label={`${vaccine} · ${badge.label}`} />
        ))}
      </TagRow>
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { paddingTop: spacing.xs },
});
