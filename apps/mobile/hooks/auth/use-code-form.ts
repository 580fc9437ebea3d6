import { CODE_LENGTH, codeSchema } from '@crosspaws/domain/auth/sign-in-code';
import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { sendSignInCode, signInWithCode } from '../../lib/auth/code-auth';
import { useAction } from '../core/use-action';
import { useServices } from '../core/use-services';
import { useZodForm } from '../core/use-zod-form';

const codeFormSchema = z.object({ code: codeSchema });

export function useCodeForm(email: string, onSignedIn?: () => Promise<void>) {
  const { firebase } = useServices();
  const { runAction, isRunning } = useAction();
  const [isResent, setIsResent] = useState(false);

  async function submitCode({ code }: z.infer<typeof codeFormSchema>) {
    await signInWithCode(firebase, email, code);
    await onSignedIn?.();
  }

  const { form, control, submitForm } = useZodForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    onSubmit: submitCode,
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const { isSubmitting } = useFormState({ control });

  async function changeDigits(digits: string) {
    // A seventh key press leaves the code unchanged and must not use up an attempt.
    if (digits === field.value) return;
    field.onChange(digits);
    if (digits.length === CODE_LENGTH) await submitForm();
  }

  async function resendCode() {
    const isSent = await runAction(() => sendSignInCode(firebase, email));
    setIsResent(isSent);
    if (isSent) form.reset();
  }

  return {
    control,
    digits: field.value,
    errorMessage: fieldState.error?.message,
    changeDigits,
    submitForm,
    isSubmitting,
    resendCode,
    isResending: isRunning,
    isResent,
  };
}
