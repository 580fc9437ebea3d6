import { screen, userEvent } from '@testing-library/react-native';

/** Waits until the button is enabled and not busy, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false, busy: false }));
}

/** Waits for the field and replaces its text. */
export async function enterText(label: string | RegExp, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
