import type { FoundDog } from '@crosspaws/domain/found-dogs/found-dog';
import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Tag } from '../ui/Tag';

const TONE_BY_STATUS = {
  missing: 'red',
  reunited: 'green',
  'with-finder': 'blue',
  loose: 'amber',
  returned: 'green',
} as const;

interface StatusTitleProps {
  title: string;
  status: LostReport['status'] | FoundDog['custody'] | 'returned';
  isHeading?: boolean;
}

export function StatusTitle({ title, status, isHeading }: StatusTitleProps) {
  const { t } = useTranslation('lost-dogs');

  return (
    <View style={styles.line}>
      <AppText
        role={isHeading ? 'heading' : undefined}
        variant={isHeading ? 'largeTitle' : 'title'}
        style={styles.title}
      >
        {title}
      </AppText>
      <Tag tone={TONE_BY_STATUS[status]} label={t(`status.${status}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
