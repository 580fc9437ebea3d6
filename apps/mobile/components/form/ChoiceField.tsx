import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceChip } from '../ui/ChoiceChip';
import { SegmentedPicker } from '../ui/SegmentedPicker';
import type { ChoiceOption, ChoiceValue } from '../ui/types';
import { useIsTextLarge } from '../ui/use-is-text-large';
import { ChipGroup } from './ChipGroup';
import type { FieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';

interface ChoiceFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  ChoiceValue | undefined,
  TOutput
> {
  options: readonly ChoiceOption[];
  /** Large text always uses `chips`, because its segments do not fit one row. */
  variant?: 'chips' | 'segmented';
}

export function ChoiceField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  options,
  variant = 'chips',
}: ChoiceFieldProps<TValues, TOutput>) {
  const { field, fieldState } = useController({ control, name });
  const isTextLarge = useIsTextLarge();

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      {variant === 'segmented' && !isTextLarge ? (
        <SegmentedPicker<ChoiceValue>
          label={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      ) : (
        <ChipGroup role="radiogroup" label={label}>
          {options.map(({ value, ...chipProps }) => (
            <ChoiceChip
              key={String(value)}
              {...chipProps}
              isSelected={value === field.value}
              onPress={() => field.onChange(value)}
            />
          ))}
        </ChipGroup>
      )}
    </FieldFrame>
  );
}
