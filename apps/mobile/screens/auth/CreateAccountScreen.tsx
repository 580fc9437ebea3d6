import { signUpSchema } from '@crosspaws/domain/auth/credentials';
import { useTranslation } from 'react-i18next';
import { AuthPage } from '../../components/auth/AuthPage';
import { CredentialFields } from '../../components/auth/CredentialFields';
import { Button } from '../../components/ui/Button';
import { useServices } from '../../hooks/core/use-services';
import { useZodForm } from '../../hooks/core/use-zod-form';
import { signUpWithPassword } from '../../lib/auth/password-auth';
import type { AuthScreenProps } from '../../navigation/auth-params';

export function CreateAccountScreen({ navigation }: AuthScreenProps<'CreateAccount'>) {
  const { t } = useTranslation('auth');
  const { firebase } = useServices();
  const { control, submitForm } = useZodForm({
    schema: signUpSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => signUpWithPassword(firebase, credentials),
  });

  return (
    <AuthPage title={t('createAccount')} message={t('tagline')}>
      <CredentialFields control={control} />
      <Button label={t('signUp')} onPress={submitForm} />
      <Button variant="plain" label={t('haveAccount')} onPress={() => navigation.goBack()} />
    </AuthPage>
  );
}
