import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthPage } from '../../components/auth/AuthPage';
import { SignInCodeForm } from '../../components/auth/SignInCodeForm';
import { Button } from '../../components/ui/Button';
import { useCodeRequest } from '../../hooks/auth/use-code-request';
import { useAction } from '../../hooks/core/use-action';
import { useServices } from '../../hooks/core/use-services';
import { signOutOfFirebase } from '../../lib/auth/auth-state';
import type { AuthScreenProps } from '../../navigation/auth-params';

/** The last step of a password sign-up, and the one step of an account that has no mailbox proof. */
export function VerifyEmailScreen({ route }: AuthScreenProps<'VerifyEmail'>) {
  const { t } = useTranslation('auth');
  const { firebase } = useServices();
  const { email } = route.params;
  const { requestCode, isRequesting, isCodeSent } = useCodeRequest(email);
  const { runAction } = useAction();

  const requestFirstCode = useEffectEvent(requestCode);
  useEffect(() => void requestFirstCode(), []);

  return (
    <AuthPage
      title={t('verify.title')}
      message={isCodeSent ? t('verify.sentMessage', { email }) : t('verify.message', { email })}
      isFirstPage
    >
      {isCodeSent ? (
        <SignInCodeForm email={email} />
      ) : (
        <Button label={t('code.request')} isLoading={isRequesting} onPress={requestCode} />
      )}
      <Button
        variant="plain"
        label={t('verify.useOtherEmail')}
        onPress={() => runAction(() => signOutOfFirebase(firebase))}
      />
    </AuthPage>
  );
}
