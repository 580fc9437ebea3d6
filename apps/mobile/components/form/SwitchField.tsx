import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { InlineError } from '../ui/InlineError';
import { SwitchRow } from '../ui/SwitchRow';
import type { FieldProps } from './field-props';
import { InputBox } from './InputBox';

export function SwitchField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
}: FieldProps<TValues, boolean, TOutput>) {
  const { field, fieldState } = useController({ control, name });
  const errorMessage = fieldState.error?.message;

  return (
    <View style={styles.field}>
      <InputBox hasError={fieldState.invalid}>
        <View style={styles.row}>
          <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />
        </View>
      </InputBox>
      {errorMessage ? <InlineError message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flex: 1 },
});
