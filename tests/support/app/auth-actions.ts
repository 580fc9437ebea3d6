import { screen } from '@testing-library/react-native';
import { readSignInCode } from '../sign-in-code';
import { enterText } from './user-actions';

/** The code field appears once the mail has been sent, so the latest mail is then the valid one. */
export async function enterMailedCode(email: string): Promise<void> {
  await screen.findByLabelText('6-digit code');
  await enterText('6-digit code', await readSignInCode(email));
}
