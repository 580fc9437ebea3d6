import { useTranslation } from 'react-i18next';
import { AuthPage } from '../../components/auth/AuthPage';
import { SignInCodeForm } from '../../components/auth/SignInCodeForm';
import { Button } from '../../components/ui/Button';
import { useCodeRequest } from '../../hooks/auth/use-code-request';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useServices } from '../../hooks/core/use-services';
import { getSignedInEmail } from '../../lib/auth/auth-state';

export function ChangePasswordScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { firebase, dialogs } = useServices();
  const navigation = useAppNavigation();
  const email = getSignedInEmail(firebase);
  const { requestCode, isRequesting, isCodeSent } = useCodeRequest(email);

  function confirmChange(): void {
    navigation.goBack();
    dialogs.showMessage({ title: t('change.done'), dismissLabel: t('common:actions.ok') });
  }

  return (
    <AuthPage
      title={t('change.title')}
      message={isCodeSent ? t('code.message', { email }) : t('change.message', { email })}
    >
      {isCodeSent ? (
        <SignInCodeForm email={email} setsPassword onSignedIn={confirmChange} />
      ) : (
        <Button label={t('code.request')} isLoading={isRequesting} onPress={requestCode} />
      )}
    </AuthPage>
  );
}
