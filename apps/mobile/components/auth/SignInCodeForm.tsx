import { useTranslation } from 'react-i18next';
import { useCodeForm } from '../../hooks/auth/use-code-form';
import { FieldFrame } from '../form/FieldFrame';
import { FormError } from '../form/FormError';
import { Button } from '../ui/Button';
import { CodeInput } from './CodeInput';

interface SignInCodeFormProps {
  /** The address to which a code has been sent. */
  email: string;
  onSignedIn?: () => Promise<void>;
}

export function SignInCodeForm({ email, onSignedIn }: SignInCodeFormProps) {
  const { t } = useTranslation('auth');
  const codeForm = useCodeForm(email, onSignedIn);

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
      <FormError control={codeForm.control} />
      <Button
        label={t('code.submit')}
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
