import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { ChoiceChip } from './ChoiceChip';
import type { ChoiceValue, SingleChoiceProps } from './types';

/** Extends through its parent's horizontal padding, so that chips scroll to the screen's edges. */
export function FilterChips<TValue extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<TValue>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value: optionValue, ...chipProps }) => (
        <ChoiceChip
          key={String(optionValue)}
          {...chipProps}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
