import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DatePickerProps } from './date-picker-service';

interface Dialog {
  mode: 'date' | 'time';
  value: Date;
}

function clampDate(date: Date, minimumDate?: Date, maximumDate?: Date): Date {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

/** Android has no combined dialog, so `datetime` opens the date dialog and then the time dialog. */
export function AndroidDatePicker({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [dialog, setDialog] = useState<Dialog>({
    mode: mode === 'time' ? 'time' : 'date',
    value: initialValue,
  });

  const handleSelection = useEffectEvent((value: Date) => {
    if (mode === 'datetime' && dialog.mode === 'date') {
      setDialog({ mode: 'time', value });
      return;
    }
    // The time dialog ignores `minimumDate` and `maximumDate`.
    onConfirm(clampDate(value, minimumDate, maximumDate));
  });

  // The library's own component resets the user's selection whenever a callback changes identity.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...dialog,
      minimumDate,
      maximumDate,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, value) => handleSelection(value),
      onDismiss: onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(dialog.mode);
  }, [dialog.mode]);

  return null;
}
