import type { DatePickerProps } from '@crosspaws/mobile/services/date-picker/date-picker-service';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { ModalDialog } from './ModalDialog';

const INPUTS_BY_MODE = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
  time: { type: 'time', pattern: 'HH:mm' },
};

export function BrowserDatePicker({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  ...dialogProps
}: DatePickerProps) {
  const { type, pattern } = INPUTS_BY_MODE[mode];
  const [value, setValue] = useState(format(initialValue, pattern));

  return (
    <ModalDialog
      {...dialogProps}
      role="dialog"
      onConfirm={() => onConfirm(parse(value, pattern, initialValue))}
    >
      <input
        required
        type={type}
        aria-label={dialogProps.title}
        value={value}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        onChange={(event) => setValue(event.target.value)}
      />
    </ModalDialog>
  );
}
