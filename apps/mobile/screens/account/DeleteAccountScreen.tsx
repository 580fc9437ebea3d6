import { useTranslation } from 'react-i18next';
import { SignInCodeForm } from '../../components/auth/SignInCodeForm';
import { FormError } from '../../components/form/FormError';
import { FormScrollView } from '../../components/form/FormScrollView';
import { TextField } from '../../components/form/TextField';
import { useFormContentStyle } from '../../components/form/use-form-content-style';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { GoBackButton } from '../../components/ui/GoBackButton';
import { Notice } from '../../components/ui/Notice';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { TitleBar } from '../../components/ui/TitleBar';
import { useDeleteAccountViewModel } from '../../hooks/account/use-delete-account-view-model';

export function DeleteAccountScreen() {
  const { t } = useTranslation(['account', 'auth']);
  const contentStyle = useFormContentStyle();
  const {
    email,
    control,
    submitForm,
    isSubmitting,
    isRunning,
    isCodeSent,
    requestCode,
    confirmDeletion,
  } = useDeleteAccountViewModel();

  return (
    <ScreenFrame header={<TitleBar title={t('deletion.title')} leading={<GoBackButton />} />}>
      <FormScrollView contentContainerStyle={contentStyle}>
        <Notice
          tone="red"
          icon="alert"
          title={t('deletion.warningTitle')}
          message={t('deletion.warningMessage')}
        />
        <AppText variant="secondary">
          {isCodeSent ? t('auth:code.message', { email }) : t('deletion.signInAgain', { email })}
        </AppText>
        {isCodeSent ? (
          <SignInCodeForm email={email} onSignedIn={confirmDeletion} />
        ) : (
          <>
            <TextField
              control={control}
              name="password"
              label={t('auth:password')}
              autoComplete="current-password"
              secureTextEntry
            />
            <FormError control={control} />
            <Button
              variant="danger"
              label={t('deletion.submit')}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
            <Button
              variant="plain"
              icon="email-outline"
              label={t('auth:code.requestInstead')}
              isDisabled={isRunning}
              onPress={requestCode}
            />
          </>
        )}
      </FormScrollView>
    </ScreenFrame>
  );
}
