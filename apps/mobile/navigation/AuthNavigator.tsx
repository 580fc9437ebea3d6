import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { AuthParams } from './auth-params';
import { STACK_OPTIONS } from './stack';
import { useContainerProps } from './use-container-props';

const AuthStack = createNativeStackNavigator<AuthParams>();

export function AuthNavigator() {
  const containerProps = useContainerProps();

  return (
    <NavigationContainer {...containerProps}>
      <AuthStack.Navigator screenOptions={STACK_OPTIONS}>
        <AuthStack.Screen name="SignIn" component={SignInScreen} />
        <AuthStack.Screen name="CreateAccount" component={CreateAccountScreen} />
      </AuthStack.Navigator>
    </NavigationContainer>
  );
}
