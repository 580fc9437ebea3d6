import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import type { SharingChoice } from '@crosspaws/domain/presence/sharing';
import type { Route } from '@crosspaws/domain/walking/route';
import { AppState } from 'react-native';
import { refreshPresence } from '../../../apps/mobile/lib/presence/presence-feed';
import { shareLocation } from '../../../apps/mobile/lib/presence/sharing';
import { startWalk } from '../../../apps/mobile/lib/walking/start-walk';
import { connectWalkSession } from '../../../apps/mobile/lib/walking/walk-session';
import { registerWalkTask } from '../../../apps/mobile/lib/walking/walk-task';
import type { Services } from '../../../apps/mobile/services/services';
import { recordFix, useSessionStore } from '../../../apps/mobile/stores/session-store';
import { createTestAppState } from '../app/test-app-state';
import { createTestFiles } from '../app/test-files';
import { createTestLocation } from '../app/test-location';
import { resetStores } from '../jest/zustand-mock';
import { addTeardown } from '../teardown';
import { buildDestination, buildFix, buildPresence, ORIGIN, STRAIGHT_ROUTE } from './builders';
import { createFakeBackend } from './fake-backend';
import type { Trace } from './traces';

const UID = 'walker';

export const PUBLIC_CHOICE: SharingChoice = { dogIds: ['biscuit'], visibility: 'public' };

/** Runs the walk engine and sharing with no UI, under fake timers, on a phone at `ORIGIN`. */
export async function startTestPhone() {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
  const backend = createFakeBackend();
  const appState = createTestAppState();
  const location = createTestLocation(ORIGIN, 'granted');
  const auth = {
    authStateReady: async () => {},
    currentUser: { uid: UID } as { uid: string } | null,
  };
  const mocks = {
    report: jest.fn(),
    playWarningVibration: jest.fn().mockResolvedValue(undefined),
    showProximityAlert: jest.fn().mockResolvedValue(undefined),
  };
  // Only the members that the engine uses; the Firebase calls that take the rest are mocked.
  const services = {
    firebase: { auth },
    location: location.service,
    files: createTestFiles(() => false).service,
    errorReporter: mocks,
    system: mocks,
    notifications: mocks,
  } as unknown as Services;
  const session = { uid: UID, services };
  let disconnect: (() => void) | undefined;

  async function openApp(uid = UID): Promise<void> {
    await appState.setAppState('active');
    useSessionStore.setState({ locationPermission: 'granted' });
    disconnect = connectWalkSession({ uid, services });
    await jest.advanceTimersByTimeAsync(0);
  }

  addTeardown(() => {
    disconnect?.();
    jest.useRealTimers();
    expect(mocks.report).not.toHaveBeenCalled();
  });
  registerWalkTask(services);
  await openApp();
  recordFix(buildFix(ORIGIN));

  return {
    ...mocks,
    session,
    auth,
    backend,
    location: location.controls,
    setAppState: appState.setAppState,
    openApp,
    /** As when a session is revoked: the UI unmounts and the stores stay. */
    disconnectSession: () => disconnect?.(),
    /** Only AsyncStorage survives. The next fix is a headless launch, unless `openApp` precedes it. */
    async killProcess() {
      disconnect?.();
      await appState.setAppState('background');
      resetStores();
    },
    async setOnline(isOnline: boolean) {
      const listenersNotified = backend.setReachable(isOnline);
      useSessionStore.setState({ isOnline });
      await listenersNotified;
    },
    /** On screen, it also sends the request that would find a new dog within 10 s. */
    async setDogs(...dogs: ActiveDog[]) {
      await backend.setPresences(
        dogs.map((dog) => ({ ...buildPresence(dog), isFriend: dog.isFriend })),
      );
      if (AppState.currentState === 'background') return;
      await refreshPresence(session);
      await jest.advanceTimersByTimeAsync(0);
    },
    async startRoute(route: Route) {
      await startWalk(session, { destination: buildDestination(route), route });
      await jest.advanceTimersByTimeAsync(0);
    },
    async replayTrace(trace: Trace, afterEachSecond?: (index: number) => void) {
      for (const [index, fix] of trace.entries()) {
        jest.advanceTimersByTime(SECOND_MS);
        await (fix ? location.controls.emitFix(fix) : jest.advanceTimersByTimeAsync(0));
        afterEachSecond?.(index);
      }
    },
  };
}

export async function startWalkingPhone(route = STRAIGHT_ROUTE) {
  const phone = await startTestPhone();
  await phone.startRoute(route);
  return phone;
}

export async function startSharingPhone() {
  const phone = await startTestPhone();
  await shareLocation(phone.session, PUBLIC_CHOICE);
  const [{ sharingId }] = phone.backend.listPresenceRequests('start');
  return { ...phone, sharingId };
}

export async function startSharedWalk(route = STRAIGHT_ROUTE) {
  const phone = await startSharingPhone();
  await phone.startRoute(route);
  return phone;
}
