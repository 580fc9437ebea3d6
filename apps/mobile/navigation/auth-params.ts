import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthParams = {
  SignIn: undefined;
  CreateAccount: { email: string };
  SignInCode: { email: string; setsPassword?: boolean };
  VerifyEmail: { email: string };
  PasswordReset: { email: string };
  Terms: undefined;
  PrivacyPolicy: undefined;
  Support: undefined;
};

export type AuthScreenProps<Name extends keyof AuthParams> = NativeStackScreenProps<
  AuthParams,
  Name
>;
