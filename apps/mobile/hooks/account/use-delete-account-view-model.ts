import { signInSchema } from '@crosspaws/domain/auth/credentials';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deleteOwnAccount } from '../../lib/account/account-data';
import { getSignedInEmail } from '../../lib/auth/auth-state';
import { sendSignInCode } from '../../lib/auth/code-auth';
import { signInWithPassword } from '../../lib/auth/password-auth';
import { useAction } from '../core/use-action';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';

const passwordFormSchema = signInSchema.pick({ password: true });

export function useDeleteAccountViewModel() {
  const { t } = useTranslation(['account', 'common']);
  const session = useSession();
  const { firebase, dialogs } = session.services;
  const email = getSignedInEmail(firebase);
  const { runAction, isRunning } = useAction();
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function confirmDeletion() {
    const isDeleted = await runAction(() => deleteOwnAccount(session), {
      title: t('deletion.confirmTitle'),
      message: t('deletion.warningTitle'),
      confirmLabel: t('common:actions.delete'),
    });
    if (isDeleted) {
      dialogs.showMessage({ title: t('deletion.done'), dismissLabel: t('common:actions.ok') });
    } else {
      setIsCodeSent(false);
    }
  }

  async function submitPassword({ password }: { password: string }) {
    await signInWithPassword(firebase, { email, password });
    await confirmDeletion();
  }

  async function requestCode() {
    setIsCodeSent(await runAction(() => sendSignInCode(firebase, email)));
  }

  const { control, submitForm } = useZodForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    onSubmit: submitPassword,
    fieldByErrorCode: { 'wrong-credentials': 'password' },
  });
  const { isSubmitting } = useFormState({ control });

  return {
    email,
    control,
    submitForm,
    isSubmitting,
    isRunning,
    isCodeSent,
    requestCode,
    confirmDeletion,
  };
}
