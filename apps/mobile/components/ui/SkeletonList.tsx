import { range } from 'es-toolkit/math/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/tokens';
import { ListGroup } from './ListGroup';
import { Skeleton } from './Skeleton';

interface SkeletonListProps {
  rowCount?: number;
}

export function SkeletonList({ rowCount = 4 }: SkeletonListProps) {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('status.loading')} aria-busy>
      <ListGroup>
        {range(rowCount).map((rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <Skeleton width={sizes.avatar} height={sizes.avatar} radius={radii.pill} />
            <View style={styles.lines}>
              <Skeleton width="65%" height={spacing.md} />
              <Skeleton width="40%" height={spacing.md} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, justifyContent: 'center', gap: spacing.sm },
});
