import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RouteParams } from './route-params';

export const Stack = createNativeStackNavigator<RouteParams>();

/** Screens draw their own headers. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

export const FORM_OPTIONS: NativeStackNavigationOptions = { presentation: 'modal' };
