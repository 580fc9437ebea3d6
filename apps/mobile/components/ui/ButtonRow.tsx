import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';

interface ButtonRowProps {
  children: ReactNode;
}

/** Equal-width buttons. One whose label needs more than its share wraps onto its own line. */
export function ButtonRow({ children }: ButtonRowProps) {
  const sharePercent = Math.floor(100 / Children.toArray(children).length);

  return (
    <View style={styles.row}>
      {Children.map(children, (button) =>
        button ? (
          <View style={[styles.cell, { minWidth: `${sharePercent}%` }]}>{button}</View>
        ) : null,
      )}
    </View>
  );
}

// Padding separates the cells, because a `gap` would be added to their percentage widths.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { flexGrow: 1, maxWidth: '100%', padding: spacing.xs },
});
