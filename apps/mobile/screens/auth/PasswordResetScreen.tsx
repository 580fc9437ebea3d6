import { signInSchema } from '@crosspaws/domain/auth/credentials';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthPage } from '../../components/auth/AuthPage';
import { EmailField } from '../../components/auth/EmailField';
import { FormError } from '../../components/form/FormError';
import { Button } from '../../components/ui/Button';
import { useServices } from '../../hooks/core/use-services';
import { useZodForm } from '../../hooks/core/use-zod-form';
import { sendSignInCode } from '../../lib/auth/code-auth';
import type { AuthScreenProps } from '../../navigation/auth-params';

const resetFormSchema = signInSchema.pick({ email: true });

export function PasswordResetScreen({ navigation, route }: AuthScreenProps<'PasswordReset'>) {
  const { t } = useTranslation('auth');
  const { firebase } = useServices();
  const { control, submitForm } = useZodForm({
    schema: resetFormSchema,
    defaultValues: route.params,
    async onSubmit({ email }) {
      await sendSignInCode(firebase, email);
      navigation.navigate('SignInCode', { email, setsPassword: true });
    },
  });
  const { isSubmitting } = useFormState({ control });

  return (
    <AuthPage title={t('reset.title')} message={t('reset.message')}>
      <EmailField control={control} name="email" />
      <FormError control={control} />
      <Button label={t('code.request')} isLoading={isSubmitting} onPress={submitForm} />
    </AuthPage>
  );
}
