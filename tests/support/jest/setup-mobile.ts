import { randomUUID as mockRandomUuid } from 'node:crypto';
import mockAsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { ModalMock as mockModal } from './modal-mock';
import { resetStores, zustandMock as mockZustand } from './zustand-mock';

declare const nodeGlobals: Record<string, unknown>;

for (const [name, value] of Object.entries(nodeGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

jest.mock('zustand', () => mockZustand);
jest.mock('react-native/Libraries/Modal/Modal', () => ({ __esModule: true, default: mockModal }));
jest.mock('@react-native-async-storage/async-storage', () => mockAsyncStorage);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'UY', measurementSystem: 'metric' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2, timeZone: 'UTC' }],
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => mockRandomUuid() }));

// Before each test, not after: by now Testing Library has unmounted every subscriber.
beforeEach(async () => {
  resetStores();
  await mockAsyncStorage.clear();
});
