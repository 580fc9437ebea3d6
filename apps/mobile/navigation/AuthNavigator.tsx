import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PrivacyPolicyScreen } from '../screens/account/PrivacyPolicyScreen';
import { SupportScreen } from '../screens/account/SupportScreen';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { TermsScreen } from '../screens/auth/TermsScreen';
import { VerifyEmailScreen } from '../screens/auth/VerifyEmailScreen';
import { useSignInStore } from '../stores/sign-in-store';
import type { AuthParams } from './auth-params';
import { STACK_OPTIONS } from './stack';
import { useContainerProps } from './use-container-props';

const AuthStack = createNativeStackNavigator<AuthParams>();

export function AuthNavigator() {
  const containerProps = useContainerProps();
  const unverifiedEmail = useSignInStore((state) => state.unverifiedEmail);

  return (
    <NavigationContainer {...containerProps}>
      <AuthStack.Navigator screenOptions={STACK_OPTIONS}>
        {unverifiedEmail ? (
          <AuthStack.Screen
            name="VerifyEmail"
            component={VerifyEmailScreen}
            initialParams={{ email: unverifiedEmail }}
          />
        ) : (
          <>
            <AuthStack.Screen name="SignIn" component={SignInScreen} />
            <AuthStack.Screen name="CreateAccount" component={CreateAccountScreen} />
            <AuthStack.Screen name="SignInCode" component={SignInCodeScreen} />
            <AuthStack.Screen name="PasswordReset" component={PasswordResetScreen} />
            <AuthStack.Screen name="Terms" component={TermsScreen} />
            <AuthStack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
            <AuthStack.Screen name="Support" component={SupportScreen} />
          </>
        )}
      </AuthStack.Navigator>
    </NavigationContainer>
  );
}
