import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** The props of a field that edits a `TValue` in a form of `TValues`, parsed to `TOutput`. */
export interface FieldProps<TValues extends FieldValues, TValue, TOutput> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPathByValue<TValues, TValue>;
  label: string;
  hint?: string;
}
