import type { Credentials } from '@crosspaws/domain/auth/credentials';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormError } from '../form/FormError';
import { TextField } from '../form/TextField';

interface CredentialFieldsProps {
  control: Control<Credentials>;
}

export function CredentialFields({ control }: CredentialFieldsProps) {
  const { t } = useTranslation('auth');

  return (
    <>
      <TextField
        control={control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
      />
      <TextField
        control={control}
        name="password"
        label={t('password')}
        autoCapitalize="none"
        secureTextEntry
      />
      <FormError control={control} />
    </>
  );
}
