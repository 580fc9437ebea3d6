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

/** One user's removal must not reach the server after the next user's registration. */
let lastRemoval = Promise.resolve();

/**
 * Sends the device's current token to the server, unless it equals `registeredValue`. Resolves to
 * the token that the server now has, or to null when the user signed out in the meantime.
 */
export async function registerDeviceToken(
  { uid, services }: UserContext,
  registeredValue: string | null,
): Promise<string | null> {
  await lastRemoval;
  const token = await services.pushSender.register();
  if (useSessionStore.getState().uid !== uid) return null;
  if (token.value === registeredValue) return registeredValue;
  await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token.value);
  await callFunction(services.firebase, registerPushTokenContract, token);
  return token.value;
}

async function removeStoredToken({ firebase, pushSender }: Services): Promise<void> {
  const value = await AsyncStorage.getItem(TOKEN_STORAGE_KEY);
  if (value === null) return;
  const { isOnline } = useSessionStore.getState();
  const results = await Promise.allSettled([
    pushSender.unregisterDevice(),
    isOnline && callFunction(firebase, removePushTokenContract, { value }),
  ]);
  // Offline, the phone only stops showing pushes. The next connection repeats both steps.
  if (!isOnline) return;
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  await AsyncStorage.removeItem(TOKEN_STORAGE_KEY);
}

/**
 * Removes the token from the platform and from the server, either of which stops pushes. It needs no
 * session and never rejects: after a failure, the token stays stored for the next call.
 */
export function removeDeviceToken(services: Services): Promise<void> {
  lastRemoval = lastRemoval
    .then(() => removeStoredToken(services))
    .catch((error: unknown) => void reportIfUnexpected({ services }, error));
  return lastRemoval;
}
