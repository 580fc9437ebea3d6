import { xor } from 'es-toolkit/array/xor';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceChip } from '../ui/ChoiceChip';
import type { ChoiceOption } from '../ui/types';
import { ChipGroup } from './ChipGroup';
import type { FieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';

interface MultiChoiceFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  readonly string[],
  TOutput
> {
  options: readonly ChoiceOption<string>[];
}

export function MultiChoiceField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  options,
}: MultiChoiceFieldProps<TValues, TOutput>) {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: readonly string[] = field.value;

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup role="group" label={label}>
        {options.map(({ value, ...chipProps }) => (
          <ChoiceChip
            key={value}
            {...chipProps}
            role="checkbox"
            isSelected={selectedValues.includes(value)}
            onPress={() => field.onChange(xor(selectedValues, [value]))}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
