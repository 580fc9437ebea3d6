import { parseCalendarDate, toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { useController, type FieldValues } from 'react-hook-form';
import { formatCalendarDate } from '../../lib/i18n/format';
import { DatePickerButton } from './DatePickerButton';
import type { FieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';

/** The value and both limits are `YYYY-MM-DD` strings. */
interface DateFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  string | null,
  TOutput
> {
  isClearable?: boolean;
  minimumDate?: string | null;
  maximumDate?: string | null;
}

function parseOptionalDate(calendarDate: string | null | undefined): Date | undefined {
  return calendarDate ? parseCalendarDate(calendarDate) : undefined;
}

export function DateField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  isClearable,
  minimumDate,
  maximumDate,
}: DateFieldProps<TValues, TOutput>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <DatePickerButton
        mode="date"
        label={label}
        value={parseOptionalDate(field.value)}
        valueText={field.value ? formatCalendarDate(field.value) : null}
        minimumDate={parseOptionalDate(minimumDate)}
        maximumDate={parseOptionalDate(maximumDate)}
        hasError={fieldState.invalid}
        onChange={(date) => field.onChange(toCalendarDate(date))}
        onClear={isClearable ? () => field.onChange(null) : undefined}
      />
    </FieldFrame>
  );
}
