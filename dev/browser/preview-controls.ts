import type { Point } from '@crosspaws/domain/geo/point';
import { signInWithPassword } from '@crosspaws/mobile/lib/auth/password-auth';
import type { RouteParams } from '@crosspaws/mobile/navigation/route-params';
import type { Services } from '@crosspaws/mobile/services/services';
import { useSessionStore } from '@crosspaws/mobile/stores/session-store';
import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { disableNetwork } from 'firebase/firestore';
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
  closeListeners(): Promise<void>;
  configureSimulator(settings: Partial<SimulatorSettings>): void;
  setWalkerPosition(position: Point): void;
  takeWrongTurn(): void;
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
    closeListeners: () => disableNetwork(firebase.db),
    configureSimulator,
    setWalkerPosition,
    takeWrongTurn,
  };
}
