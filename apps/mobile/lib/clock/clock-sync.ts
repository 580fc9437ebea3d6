import { checkSessionContract } from '@crosspaws/domain/core/protocol';
import { AppState } from 'react-native';
import { z } from 'zod';
import type { Services } from '../../services/services';
import { useClockStore } from '../../stores/clock-store';
import { useSessionStore } from '../../stores/session-store';
import { callFunction } from '../firebase/call-function';
import { defineStoredValue } from '../offline/stored-value';
import { reportIfUnexpected } from '../offline/user-context';

interface ClockContext {
  uid: string;
  services: Pick<Services, 'firebase' | 'errorReporter'>;
}

const storedOffset = defineStoredValue('clock-offset', 1, z.number());

/** Every reply corrects the clock. Without a connection, the previous offset stays in use. */
async function requestServerTime({ services }: ClockContext): Promise<void> {
  if (!useSessionStore.getState().isOnline) return;
  await callFunction(services.firebase, checkSessionContract, {}).catch((error: unknown) => {
    reportIfUnexpected({ services }, error);
  });
}

async function restoreOffset(context: ClockContext): Promise<void> {
  const offsetMs = await storedOffset.readValue(context);
  if (offsetMs && useClockStore.getState().offsetMs === 0) useClockStore.setState({ offsetMs });
}

/** Keeps the clock's offset current and stored for an offline launch. Returns the stop function. */
export function startClockSync(context: ClockContext): () => void {
  void restoreOffset(context).then(() => requestServerTime(context));
  const unsubscribeFromClock = useClockStore.subscribe(({ offsetMs }) => {
    void storedOffset.writeValue(context, offsetMs);
  });
  const unsubscribeFromSession = useSessionStore.subscribe((state, previousState) => {
    if (state.isOnline !== previousState.isOnline) void requestServerTime(context);
  });
  // The user may have changed the phone's clock while the app was in the background.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void requestServerTime(context);
  });

  return () => {
    unsubscribeFromClock();
    unsubscribeFromSession();
    appStateSubscription.remove();
  };
}
