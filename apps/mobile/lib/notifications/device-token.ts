import {
  registerPushTokenContract,
  removePushTokenContract,
} from '@crosspaws/domain/notifications/push-token';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../../services/services';
import { useSessionStore } from '../../stores/session-store';
import { callFunction } from '../firebase/call-function';
import { reportIfUnexpected, type UserContext } from '../offline/user-context';

/**
 * Holds the token for as long as the server may send to it. It has no user prefix, so it outlasts
 * a sign-out that was made offline.
 */
const TOKEN_STORAGE_KEY = 'device/push-token';

/**
 * Sends the device's current token to the server, unless it equals `registeredValue`. Resolves to
 * the token that the server now has, or to null when the user signed out in the meantime.
 */
export async function registerDeviceToken(
  { uid, services }: UserContext,
  registeredValue: string | null,
): Promise<string | null> {
  const token = await services.pushSender.register();
  if (useSessionStore.getState().uid !== uid) return null;
  if (token.value === registeredValue) return registeredValue;
  await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token.value);
  await callFunction(services.firebase, registerPushTokenContract, token);
  return token.value;
}

/**
 * Await it before signing out, because the call needs the user's ID token. It never rejects:
 * offline or after a failure, `invalidateDeviceToken` stops the pushes instead.
 */
export async function removeDeviceToken(context: UserContext): Promise<void> {
  if (!useSessionStore.getState().isOnline) return;
  try {
    const value = await AsyncStorage.getItem(TOKEN_STORAGE_KEY);
    if (value) await callFunction(context.services.firebase, removePushTokenContract, { value });
  } catch (error) {
    reportIfUnexpected(context, error);
  }
}

/** Needs no account. The server deletes its copy when the platform rejects the next push. */
export async function invalidateDeviceToken({ pushSender }: Services): Promise<void> {
  if ((await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) === null) return;
  await pushSender.unregisterDevice();
  await AsyncStorage.removeItem(TOKEN_STORAGE_KEY);
}
