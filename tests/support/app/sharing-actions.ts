import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from './user-actions';

const TOGGLE_NAME = 'Share my location';

export function getSharingToggle() {
  return screen.getByRole('switch', { name: TOGGLE_NAME });
}

export async function openSharingSheet(): Promise<void> {
  await userEvent.press(await screen.findByRole('switch', { name: TOGGLE_NAME, disabled: false }));
}

export async function startSharingOnMap(): Promise<void> {
  await openSharingSheet();
  await pressButton('Start sharing');
}
