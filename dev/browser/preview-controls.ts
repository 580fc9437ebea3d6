import { deleteAccountContract } from '@crosspaws/domain/account/account-data';
import type { Point } from '@crosspaws/domain/geo/point';
import { signInWithPassword } from '@crosspaws/mobile/lib/auth/password-auth';
import { callFunction } from '@crosspaws/mobile/lib/firebase/call-function';
import type { RouteParams } from '@crosspaws/mobile/navigation/route-params';
import type { Services } from '@crosspaws/mobile/services/services';
import { useSessionStore } from '@crosspaws/mobile/stores/session-store';
import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { terminate } from 'firebase/firestore';
import { completeRoute } from '../app/location/complete-route';
import {
  configureSimulator,
  setWalkerPosition,
  takeWrongTurn,
  type SimulatorSettings,
} from '../app/location/simulator-store';

/** What the Playwright driver can call in the page. */
export interface PreviewControls {
  signIn(credentials: { email: string; password: string }): Promise<void>;
  /** True once the user is signed in and onboarded. */
  isNavigationReady(): boolean;
  openScreen(routeName: string, params?: object): void;
  isOnline(): boolean;
  /** Terminates the Firestore client, so every later read fails too. */
  closeListeners(): Promise<void>;
  /** Leaves this page signed in, as a deletion on another phone does. */
  deleteAccountOnServer(): Promise<void>;
  configureSimulator(settings: Partial<SimulatorSettings>): void;
  setWalkerPosition(position: Point): void;
  takeWrongTurn(): void;
  completeRoute(): void;
}

declare global {
  var previewControls: PreviewControls;
}

export const navigationRef = createNavigationContainerRef<RouteParams>();

export function exposePreviewControls({ firebase }: Services): void {
  globalThis.previewControls = {
    signIn: (credentials) => signInWithPassword(firebase, credentials),
    isNavigationReady: () => navigationRef.isReady(),
    openScreen: (routeName, params) =>
      navigationRef.dispatch(CommonActions.navigate(routeName, params, { pop: true })),
    isOnline: () => useSessionStore.getState().isOnline,
    closeListeners: () => terminate(firebase.db),
    deleteAccountOnServer: () =>
      callFunction(firebase, deleteAccountContract, { isConfirmed: true }),
    configureSimulator,
    setWalkerPosition,
    takeWrongTurn,
    completeRoute,
  };
}
