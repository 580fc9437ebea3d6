import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { renderAsync, waitFor } from '@testing-library/react-native';
import { once } from 'es-toolkit/function';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import type { RouteParams } from '../../../apps/mobile/navigation/route-params';
import { detectMissedWrites } from '../missed-writes';
import type { TestOwner } from '../owners';
import { reconnectOnCorruptStream } from '../stream-recovery';
import { addTeardown } from '../teardown';
import { appModules, type AppModules } from './app-modules';
import { reloadAppModules } from './reload-app-modules';
import { runInAct } from './run-in-act';
import { startTestDevice, type DeviceOptions, type TestDevice } from './test-device';

type Credentials = Pick<TestOwner, 'email' | 'password'>;

interface RenderAppOptions extends DeviceOptions {
  /** Starts the app signed in as this user. */
  owner?: Credentials;
  /** Gives the app its own stores, so that it runs beside one that is already rendered. */
  isSecondPhone?: boolean;
}

async function startProcess(
  device: TestDevice,
  { App, registerWalkTask }: AppModules,
  credentials?: Credentials,
) {
  const services = device.createServices();
  const { auth } = services.firebase;
  const disconnect = once(() => deleteApp(auth.app));
  addTeardown(disconnect);
  reconnectOnCorruptStream(services);
  const stopDetection = detectMissedWrites(services);
  addTeardown(stopDetection);
  if (credentials) await signInWithEmailAndPassword(auth, credentials.email, credentials.password);

  registerWalkTask(services);
  const navigationRef = createNavigationContainerRef<RouteParams>();
  const view = await renderAsync(<App services={services} navigationRef={navigationRef} />);

  const stop = once(async () => {
    stopDetection();
    await view.unmountAsync();
    device.removeListeners();
    await disconnect();
  });
  addTeardown(stop);
  return { services, navigationRef, stop };
}

/** Renders the real `App` against the emulators. With `owner`, it resolves once the tabs mount. */
export async function renderApp({ owner, isSecondPhone, ...deviceOptions }: RenderAppOptions = {}) {
  const device = await startTestDevice(deviceOptions);
  let appProcess = await startProcess(
    device,
    isSecondPhone ? reloadAppModules() : appModules,
    owner,
  );

  function waitForNavigation(): Promise<void> {
    return waitFor(() => {
      if (appProcess.navigationRef.isReady()) return;
      const reportedErrors = appProcess.services.errorReporter.report.mock.calls.join('; ');
      throw new Error(
        `The signed-in navigator did not mount. Reported errors: [${reportedErrors}]`,
      );
    });
  }

  if (owner) await waitForNavigation();

  return {
    ...device.controls,
    get services() {
      return appProcess.services;
    },
    async openScreen<Name extends keyof RouteParams>(name: Name, params?: RouteParams[Name]) {
      await waitForNavigation();
      await runInAct(() => appProcess.navigationRef.dispatch(CommonActions.navigate(name, params)));
    },
    /** Starts a new process on the same device: only AsyncStorage and files carry over. */
    async restartApp() {
      await appProcess.stop();
      appProcess = await startProcess(device, reloadAppModules());
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;
