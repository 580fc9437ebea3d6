import { CODE_LENGTH, extractCodeDigits } from '@crosspaws/domain/auth/sign-in-code';
import { range } from 'es-toolkit/math/range';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

interface CodeInputProps {
  label: string;
  digits: string;
  onChangeDigits: (digits: string) => void;
}

/** One real input under six drawn cells, so that paste, autofill and screen readers work. */
export function CodeInput({ label, digits, onChangeDigits }: CodeInputProps) {
  const { colors } = useTheme();

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {range(CODE_LENGTH).map((index) => (
          <View
            key={index}
            style={[
              styles.cell,
              {
                backgroundColor: colors.card,
                borderColor: index === digits.length ? colors.accent : colors.separator,
              },
            ]}
          >
            <AppText variant="metric">{digits[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={digits}
        onChangeText={(text) => onChangeDigits(extractCodeDigits(text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: sizes.ring,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
