import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii } from '../../theme/tokens';
import { Separator } from './Separator';

interface ListGroupItemProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One row of a virtualised list, drawn as its part of a `ListGroup`. */
export function ListGroupItem({ index, count, children }: ListGroupItemProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.first,
        index === count - 1 && styles.last,
        { backgroundColor: colors.card },
      ]}
    >
      {index > 0 && <Separator isInset />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
