import { CreditsScreen } from '../../screens/account/CreditsScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { HomeAreaScreen } from '../../screens/account/HomeAreaScreen';
import { PreferencesScreen } from '../../screens/account/PreferencesScreen';
import { PrivacyPolicyScreen } from '../../screens/account/PrivacyPolicyScreen';
import { PrivacyScreen } from '../../screens/account/PrivacyScreen';
import { ProfileEditorScreen } from '../../screens/account/ProfileEditorScreen';
import { SupportScreen } from '../../screens/account/SupportScreen';
import { ChangePasswordScreen } from '../../screens/auth/ChangePasswordScreen';
import { TermsScreen } from '../../screens/auth/TermsScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export const accountScreens = (
  <>
    <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="HomeArea" component={HomeAreaScreen} />
    <Stack.Screen name="Preferences" component={PreferencesScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Terms" component={TermsScreen} />
    <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
    <Stack.Screen name="Support" component={SupportScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
