import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../form/field-props';
import { TextField } from '../form/TextField';

export function EmailField<TValues extends FieldValues, TOutput>(
  props: Omit<FieldProps<TValues, string | null | undefined, TOutput>, 'label'>,
) {
  const { t } = useTranslation('auth');

  return (
    <TextField
      {...props}
      label={t('email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
    />
  );
}
