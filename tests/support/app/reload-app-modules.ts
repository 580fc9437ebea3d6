import { appModules, type AppModules } from './app-modules';

/** The renderer and the test services hold instances of these, so a restarted app must share them. */
const SHARED_MODULE_NAMES = [
  '@crosspaws/domain/core/errors',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  'expo',
  'firebase/app',
  'firebase/auth',
  'firebase/firestore',
  'firebase/functions',
  'react',
  'react-native',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-worklets',
];

/** Evaluates the app's modules again, so that none of their state survives. */
export function reloadAppModules(): AppModules {
  for (const name of SHARED_MODULE_NAMES) {
    const sharedModule: unknown = jest.requireActual(name);
    jest.doMock(name, () => sharedModule);
  }
  let reloadedModules = appModules;
  jest.isolateModules(() => {
    reloadedModules = jest.requireActual<{ appModules: AppModules }>('./app-modules').appModules;
  });
  return reloadedModules;
}
