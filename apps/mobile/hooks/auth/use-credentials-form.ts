import { emailSchema, type Credentials } from '@crosspaws/domain/auth/credentials';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import type { z } from 'zod';
import { sendSignInCode } from '../../lib/auth/code-auth';
import type { AuthParams } from '../../navigation/auth-params';
import { useAction } from '../core/use-action';
import { useServices } from '../core/use-services';
import { useZodForm } from '../core/use-zod-form';

interface CredentialsFormOptions {
  schema: z.ZodType<Credentials, Credentials>;
  initialEmail: string;
  onSubmit: (credentials: Credentials) => Promise<void>;
}

/** An email with a password, or with a one-time code in place of the password. */
export function useCredentialsForm({ schema, initialEmail, onSubmit }: CredentialsFormOptions) {
  const { firebase } = useServices();
  const navigation = useNavigation<NavigationProp<AuthParams>>();
  const { runAction, isRunning } = useAction();
  const { form, control, submitForm } = useZodForm({
    schema,
    defaultValues: { email: initialEmail, password: '' },
    onSubmit,
  });
  const { isSubmitting } = useFormState({ control });

  function getEmail(): string {
    return form.getValues('email');
  }

  async function requestCode() {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = emailSchema.parse(getEmail());
    const isSent = await runAction(() => sendSignInCode(firebase, email));
    if (isSent) navigation.navigate('SignInCode', { email });
  }

  return { control, submitForm, isSubmitting, getEmail, requestCode, isRequestingCode: isRunning };
}
