import { useTranslation } from 'react-i18next';
import { AuthPage } from '../../components/auth/AuthPage';
import { SignInCodeForm } from '../../components/auth/SignInCodeForm';
import { TermsNotice } from '../../components/auth/TermsNotice';
import type { AuthScreenProps } from '../../navigation/auth-params';

export function SignInCodeScreen({ navigation, route }: AuthScreenProps<'SignInCode'>) {
  const { t } = useTranslation('auth');
  const { email, setsPassword } = route.params;

  return (
    <AuthPage
      title={setsPassword ? t('reset.title') : t('code.title')}
      message={t('code.message', { email })}
    >
      <SignInCodeForm email={email} setsPassword={setsPassword} />
      <TermsNotice onOpenTerms={() => navigation.navigate('Terms')} />
    </AuthPage>
  );
}
