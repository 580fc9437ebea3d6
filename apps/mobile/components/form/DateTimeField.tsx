import { useController, type FieldValues } from 'react-hook-form';
import { useNow } from '../../hooks/core/use-now';
import { formatDayAndTime } from '../../lib/i18n/format';
import { DatePickerButton } from './DatePickerButton';
import type { FieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';

/** The value and both limits are epoch milliseconds. */
interface DateTimeFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  number | null,
  TOutput
> {
  minimumDate?: number;
  maximumDate?: number;
}

function toOptionalDate(timestamp: number | null | undefined): Date | undefined {
  return typeof timestamp === 'number' ? new Date(timestamp) : undefined;
}

export function DateTimeField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  minimumDate,
  maximumDate,
}: DateTimeFieldProps<TValues, TOutput>) {
  const now = useNow();
  const { field, fieldState } = useController({ control, name });
  const value = toOptionalDate(field.value);

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <DatePickerButton
        mode="datetime"
        label={label}
        value={value}
        valueText={value ? formatDayAndTime(value.getTime(), now) : null}
        minimumDate={toOptionalDate(minimumDate)}
        maximumDate={toOptionalDate(maximumDate)}
        hasError={fieldState.invalid}
        onChange={(date) => field.onChange(date.getTime())}
      />
    </FieldFrame>
  );
}
