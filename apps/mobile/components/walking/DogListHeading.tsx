import type { ReactNode } from 'react';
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
  action?: ReactNode;
}

export function DogListHeading({ title, emptyMessage, status, action }: DogListHeadingProps) {
  const { t } = useTranslation('walking');

  return (
    <>
      <View style={styles.row}>
        <AppText role="heading" variant="label" style={styles.title}>
          {title}
        </AppText>
        {action}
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
