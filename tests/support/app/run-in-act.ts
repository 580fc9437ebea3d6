import { act } from '@testing-library/react-native';

/** Runs `action` and resolves once React has rendered the updates that it caused. */
export async function runInAct(action: () => void | Promise<void>): Promise<void> {
  await act(async () => {
    await action();
  });
}
