import { newPasswordSchema } from '@crosspaws/domain/auth/credentials';
import { CODE_LENGTH, codeSchema } from '@crosspaws/domain/auth/sign-in-code';
import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { setPasswordWithCode, signInWithCode } from '../../lib/auth/code-auth';
import { toCallableError } from '../../lib/firebase/errors';
import { useServices } from '../core/use-services';
import { useZodForm } from '../core/use-zod-form';
import { useCodeRequest } from './use-code-request';

const codeFormSchema = z.object({ code: codeSchema, password: z.string() });
const passwordFormSchema = codeFormSchema.extend({ password: newPasswordSchema });

export interface CodeFormOptions {
  /** The address to which a code has been sent. */
  email: string;
  /** Asks for a new password together with the code. */
  setsPassword?: boolean;
  onSignedIn?: () => unknown;
}

export function useCodeForm({ email, setsPassword = false, onSignedIn }: CodeFormOptions) {
  const { firebase } = useServices();
  const { requestCode, isRequesting, isCodeSent } = useCodeRequest(email);
  const [isPasswordRequired, setIsPasswordRequired] = useState(false);
  const hasPasswordField = setsPassword || isPasswordRequired;

  async function submitCode({ code, password }: z.infer<typeof codeFormSchema>) {
    try {
      if (hasPasswordField) await setPasswordWithCode(firebase, { email, password }, code);
      else await signInWithCode(firebase, { email, code });
    } catch (error) {
      if (toCallableError(error).code !== 'password-required') throw error;
      setIsPasswordRequired(true);
      return;
    }
    await onSignedIn?.();
  }

  const { form, control, submitForm } = useZodForm({
    schema: hasPasswordField ? passwordFormSchema : codeFormSchema,
    defaultValues: { code: '', password: '' },
    onSubmit: submitCode,
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const { isSubmitting } = useFormState({ control });

  async function changeDigits(digits: string) {
    // A seventh key press leaves the code unchanged and must not use up an attempt.
    if (digits === field.value) return;
    field.onChange(digits);
    if (digits.length < CODE_LENGTH) return;
    if (hasPasswordField) form.setFocus('password');
    else await submitForm();
  }

  async function resendCode() {
    if (await requestCode()) form.reset({ code: '', password: form.getValues('password') });
  }

  return {
    control,
    digits: field.value,
    errorMessage: fieldState.error?.message,
    hasPasswordField,
    isPasswordRequired,
    changeDigits,
    submitForm,
    isSubmitting,
    resendCode,
    isResending: isRequesting,
    isResent: isCodeSent,
  };
}
