import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DogsStatus } from '../../stores/presence-store';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

interface DogListHeadingProps {
  title: string;
  /** Null when the list has dogs. Shown only once the server has confirmed that it has none. */
  emptyMessage: string | null;
  status: DogsStatus;
  /** Of the second section, when it may be below the visible rows. */
  mayCrossCount: number;
}

export function DogListHeading({
  title,
  emptyMessage,
  status,
  mayCrossCount,
}: DogListHeadingProps) {
  const { t } = useTranslation('walking');

  return (
    <>
      <View style={styles.row}>
        <AppText role="heading" variant="label" style={styles.title}>
          {title}
        </AppText>
        {mayCrossCount > 0 && (
          <AppText variant="label" style={styles.title}>
            {t('mayCross.count', { count: mayCrossCount })}
          </AppText>
        )}
      </View>
      {status === 'stale' && (
        <AppText role="alert" variant="caption" tone="amber" isStrong>
          {t('dogs.stale')}
        </AppText>
      )}
      {status !== 'stale' && emptyMessage !== null && (
        <AppText variant="secondary">
          {status === 'loading' ? t('dogs.loading') : emptyMessage}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { paddingTop: spacing.sm },
});
