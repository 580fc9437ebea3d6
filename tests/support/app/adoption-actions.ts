import { screen, userEvent } from '@testing-library/react-native';
import { enterText, pressButton } from './user-actions';

export async function sendApplicationForm(message: string): Promise<void> {
  await enterText('Your message', message);
  await userEvent.press(screen.getByRole('radio', { name: 'Apartment' }));
  await pressButton('Send');
}
