import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { WAIT_TIMEOUT_MS } from '../wait-until';

// `test-pickers.ts` supplies the implementations.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual<object>('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

// Firestore warns of every failed connection attempt; `stream-recovery.ts` needs its errors.
setLogLevel('error');

// The emulators deliver snapshots at any time, so React cannot expect every update inside `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
