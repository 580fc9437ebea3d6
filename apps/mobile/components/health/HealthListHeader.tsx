import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';
import { ListRow } from '../ui/ListRow';

interface HealthListHeaderProps {
  dog: DogSummary;
  children?: ReactNode;
}

export function HealthListHeader({ dog, children }: HealthListHeaderProps) {
  const { t } = useTranslation('health');

  return (
    <>
      <ListRow
        isFlush
        title={dog.name}
        subtitle={t('privacy')}
        leading={<DogPortrait dog={dog} />}
      />
      {children ? <View style={styles.content}>{children}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
