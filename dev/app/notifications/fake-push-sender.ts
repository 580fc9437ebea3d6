import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { PushSender } from '@crosspaws/mobile/services/notifications/notification-service';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { create } from 'zustand';
import type { BackendAddresses } from '../../backend/addresses';
import { listPushes, type SentPush } from '../../backend/dev-server-client';
import { showBanner } from './banner-store';

const TOKEN_STORAGE_KEY = 'dev:push-token';
const POLL_INTERVAL_MS = 2 * SECOND_MS;
const RECENT_PUSH_COUNT = 8;

interface PushInbox {
  /** Oldest first. */
  pushes: SentPush[];
  /** Why the last poll failed; null after a successful one. */
  pollError: string | null;
}

export const usePushInboxStore = create<PushInbox>(() => ({ pushes: [], pollError: null }));

async function receivePushes(addresses: BackendAddresses, launchedAt: number): Promise<void> {
  const token = await AsyncStorage.getItem(TOKEN_STORAGE_KEY);
  if (!token) return;
  const { pushes } = usePushInboxStore.getState();
  const newPushes = await listPushes(addresses, { token, after: pushes.at(-1)?.id });
  usePushInboxStore.setState({
    pushes: [...pushes, ...newPushes].slice(-RECENT_PUSH_COUNT),
    pollError: null,
  });
  const latestPush = newPushes.at(-1);
  if (latestPush && latestPush.sentAt >= launchedAt) showBanner(latestPush);
}

/** Registers a random token, and polls the dev server for the pushes that were sent to it. */
export function createFakePushSender(addresses: BackendAddresses): PushSender {
  const launchedAt = Date.now();

  function pollPushes(): void {
    receivePushes(addresses, launchedAt)
      .catch((error: unknown) => usePushInboxStore.setState({ pollError: String(error) }))
      .finally(() => setTimeout(pollPushes, POLL_INTERVAL_MS));
  }
  pollPushes();

  return {
    async register() {
      const value = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? `dev-${randomUUID()}`;
      await AsyncStorage.setItem(TOKEN_STORAGE_KEY, value);
      return { value, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },
    async unregisterDevice() {
      await AsyncStorage.removeItem(TOKEN_STORAGE_KEY);
      usePushInboxStore.setState({ pushes: [] });
    },
  };
}
