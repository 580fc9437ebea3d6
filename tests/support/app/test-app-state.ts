import { AppState, type AppStateStatus } from 'react-native';
import { runInAct } from './run-in-act';

export function createTestAppState() {
  const listeners = new Set<(status: AppStateStatus) => void>();

  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventType, listener) => {
    if (eventType === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return {
    setAppState: (status: AppStateStatus) =>
      runInAct(() => {
        AppState.currentState = status;
        for (const listener of listeners) listener(status);
      }),
    removeListeners: () => listeners.clear(),
  };
}
