import { MIN_PASSWORD_LENGTH } from '@crosspaws/domain/auth/credentials';
import { useTranslation } from 'react-i18next';
import { useCodeForm, type CodeFormOptions } from '../../hooks/auth/use-code-form';
import { FieldFrame } from '../form/FieldFrame';
import { FormError } from '../form/FormError';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { CodeInput } from './CodeInput';

export function SignInCodeForm(props: CodeFormOptions) {
  const { t } = useTranslation('auth');
  const codeForm = useCodeForm(props);

  return (
    <>
      <FieldFrame
        label={t('code.label')}
        error={codeForm.errorMessage}
        hint={codeForm.isResent ? t('code.resent') : t('code.hint')}
      >
        <CodeInput
          label={t('code.label')}
          digits={codeForm.digits}
          onChangeDigits={codeForm.changeDigits}
        />
      </FieldFrame>
      {codeForm.isPasswordRequired && (
        <Notice
          tone="blue"
          icon="lock-outline"
          title={t('newPassword.requiredTitle')}
          message={t('newPassword.requiredMessage')}
        />
      )}
      {codeForm.hasPasswordField && (
        <TextField
          control={codeForm.control}
          name="password"
          label={props.setsPassword ? t('newPassword.label') : t('password')}
          hint={t('newPassword.hint', { count: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          secureTextEntry
          onSubmitEditing={codeForm.submitForm}
        />
      )}
      <FormError control={codeForm.control} />
      <Button
        label={props.setsPassword ? t('newPassword.submit') : t('code.submit')}
        isLoading={codeForm.isSubmitting}
        onPress={codeForm.submitForm}
      />
      <Button
        variant="secondary"
        label={t('code.resend')}
        isLoading={codeForm.isResending}
        onPress={codeForm.resendCode}
      />
    </>
  );
}
