import { MIN_PASSWORD_LENGTH, signUpSchema } from '@crosspaws/domain/auth/credentials';
import { useTranslation } from 'react-i18next';
import { AuthPage } from '../../components/auth/AuthPage';
import { EmailField } from '../../components/auth/EmailField';
import { TermsNotice } from '../../components/auth/TermsNotice';
import { FormError } from '../../components/form/FormError';
import { TextField } from '../../components/form/TextField';
import { Button } from '../../components/ui/Button';
import { useCredentialsForm } from '../../hooks/auth/use-credentials-form';
import { useServices } from '../../hooks/core/use-services';
import { signUpWithPassword } from '../../lib/auth/password-auth';
import type { AuthScreenProps } from '../../navigation/auth-params';

export function CreateAccountScreen({ navigation, route }: AuthScreenProps<'CreateAccount'>) {
  const { t } = useTranslation('auth');
  const { firebase } = useServices();
  const form = useCredentialsForm({
    schema: signUpSchema,
    initialEmail: route.params.email,
    onSubmit: (credentials) => signUpWithPassword(firebase, credentials),
  });

  return (
    <AuthPage title={t('createAccount')} message={t('createAccountMessage')}>
      <EmailField control={form.control} name="email" />
      <TextField
        control={form.control}
        name="password"
        label={t('password')}
        hint={t('passwordHint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        secureTextEntry
        onSubmitEditing={form.submitForm}
      />
      <FormError control={form.control} />
      <TermsNotice onOpenTerms={() => navigation.navigate('Terms')} />
      <Button label={t('signUp')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      <Button
        variant="secondary"
        icon="email-outline"
        label={t('code.requestInstead')}
        isLoading={form.isRequestingCode}
        onPress={form.requestCode}
      />
    </AuthPage>
  );
}
