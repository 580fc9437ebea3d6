import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import type { ChoiceValue, SingleChoiceProps } from './types';

interface SegmentedPickerProps<TValue extends ChoiceValue> extends SingleChoiceProps<TValue> {
  /** Sizes the control to its labels and raises it, for use over a map. */
  isFloating?: boolean;
}

export function SegmentedPicker<TValue extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  isFloating,
}: SegmentedPickerProps<TValue>) {
  const { colors } = useTheme();
  const backgroundColor = isFloating ? colors.card : colors.controlFill;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isFloating && styles.floating, { backgroundColor }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isFloating && styles.stretched]}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors.accent }]}>
              <AppText
                variant="secondary"
                color={isSelected ? 'onAccent' : 'text'}
                isStrong
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
  },
  floating: { ...shadows.floating, alignSelf: 'flex-start' },
  segment: { maxWidth: '100%', paddingVertical: spacing.xs },
  stretched: { flexGrow: 1 },
  pill: {
    minHeight: sizes.buttonSmall,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sheet,
  },
});
