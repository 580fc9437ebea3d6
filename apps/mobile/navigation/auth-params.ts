import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthParams = {
  SignIn: undefined;
  CreateAccount: undefined;
};

export type AuthScreenProps<Name extends keyof AuthParams> = NativeStackScreenProps<
  AuthParams,
  Name
>;
