import { signInSchema } from '@crosspaws/domain/auth/credentials';
import { useTranslation } from 'react-i18next';
import { AuthPage } from '../../components/auth/AuthPage';
import { CredentialFields } from '../../components/auth/CredentialFields';
import { Button } from '../../components/ui/Button';
import { useServices } from '../../hooks/core/use-services';
import { useZodForm } from '../../hooks/core/use-zod-form';
import { signInWithPassword } from '../../lib/auth/password-auth';
import type { AuthScreenProps } from '../../navigation/auth-params';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const { firebase } = useServices();
  const { control, submitForm } = useZodForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => signInWithPassword(firebase, credentials),
  });

  return (
    <AuthPage title={t('appName')} message={t('tagline')}>
      <CredentialFields control={control} />
      <Button label={t('signIn')} onPress={submitForm} />
      <Button
        variant="plain"
        label={t('createAccount')}
        onPress={() => navigation.navigate('CreateAccount')}
      />
    </AuthPage>
  );
}
