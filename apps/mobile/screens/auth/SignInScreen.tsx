import { signInSchema } from '@crosspaws/domain/auth/credentials';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AuthPage } from '../../components/auth/AuthPage';
import { EmailField } from '../../components/auth/EmailField';
import { FormError } from '../../components/form/FormError';
import { TextField } from '../../components/form/TextField';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useCredentialsForm } from '../../hooks/auth/use-credentials-form';
import { useServices } from '../../hooks/core/use-services';
import { signInWithPassword } from '../../lib/auth/password-auth';
import type { AuthScreenProps } from '../../navigation/auth-params';
import { useSignInStore } from '../../stores/sign-in-store';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation(['auth', 'account']);
  const { firebase } = useServices();
  const hasSessionEnded = useSignInStore((state) => state.hasSessionEnded);
  const form = useCredentialsForm({
    schema: signInSchema,
    initialEmail: '',
    onSubmit: (credentials) => signInWithPassword(firebase, credentials),
  });

  return (
    <AuthPage title={t('appName')} message={t('tagline')} isFirstPage>
      {hasSessionEnded && (
        <Notice
          tone="amber"
          icon="account-lock"
          title={t('sessionEnded.title')}
          message={t('sessionEnded.message')}
        />
      )}
      <EmailField control={form.control} name="email" />
      <TextField
        control={form.control}
        name="password"
        label={t('password')}
        autoComplete="current-password"
        secureTextEntry
        onSubmitEditing={form.submitForm}
      />
      <FormError control={form.control} />
      <Button label={t('signIn')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      <Button
        variant="secondary"
        icon="email-outline"
        label={t('code.request')}
        isLoading={form.isRequestingCode}
        onPress={form.requestCode}
      />
      <View>
        <Button
          variant="plain"
          label={t('createAccount')}
          onPress={() => navigation.navigate('CreateAccount', { email: form.getEmail() })}
        />
        <Button
          variant="plain"
          size="small"
          label={t('reset.open')}
          onPress={() => navigation.navigate('PasswordReset', { email: form.getEmail() })}
        />
        <View style={styles.legalLinks}>
          <Button
            variant="plain"
            size="small"
            label={t('account:screens.PrivacyPolicy')}
            onPress={() => navigation.navigate('PrivacyPolicy')}
          />
          <Button
            variant="plain"
            size="small"
            label={t('account:screens.Support')}
            onPress={() => navigation.navigate('Support')}
          />
        </View>
      </View>
    </AuthPage>
  );
}

const styles = StyleSheet.create({
  legalLinks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
