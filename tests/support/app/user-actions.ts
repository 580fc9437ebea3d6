import { screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Waits until the button is enabled and not busy, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false, busy: false }));
}

/** React Navigation gives a tab the role `button` on iOS and `tab` on Android. */
export async function pressTab(name: string): Promise<void> {
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Waits for the field and replaces its text. */
export async function enterText(label: string | RegExp, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function chooseOption(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}
