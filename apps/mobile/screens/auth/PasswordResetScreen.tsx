import { signInSchema } from '@crosspaws/domain/auth/credentials';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthPage } from '../../components/auth/AuthPage';
import { EmailField } from '../../components/auth/EmailField';
import { FormError } from '../../components/form/FormError';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useServices } from '../../hooks/core/use-services';
import { useZodForm } from '../../hooks/core/use-zod-form';
import { sendPasswordReset } from '../../lib/auth/password-auth';
import type { AuthScreenProps } from '../../navigation/auth-params';

const resetFormSchema = signInSchema.pick({ email: true });

export function PasswordResetScreen({ route }: AuthScreenProps<'PasswordReset'>) {
  const { t } = useTranslation('auth');
  const { firebase } = useServices();
  const { control, submitForm } = useZodForm({
    schema: resetFormSchema,
    defaultValues: route.params,
    onSubmit: ({ email }) => sendPasswordReset(firebase, email),
  });
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });

  return (
    <AuthPage title={t('reset.title')} message={t('reset.message')}>
      <EmailField control={control} name="email" />
      <FormError control={control} />
      {isSubmitSuccessful && (
        <Notice
          tone="green"
          icon="email-check-outline"
          title={t('reset.sentTitle')}
          message={t('reset.sentMessage')}
        />
      )}
      <Button label={t('reset.submit')} isLoading={isSubmitting} onPress={submitForm} />
    </AuthPage>
  );
}
