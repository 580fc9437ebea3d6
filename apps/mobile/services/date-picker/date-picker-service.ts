import type { ComponentType } from 'react';

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime' | 'time';
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface DatePickerService {
  /** Presents the platform's picker modally for as long as it is mounted. */
  Picker: ComponentType<DatePickerProps>;
}
