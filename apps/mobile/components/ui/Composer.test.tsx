import { render, screen } from '@testing-library/react-native';
import { Composer } from './Composer';

function renderComposer(value: string) {
  render(
    <Composer
      value={value}
      onChangeText={jest.fn()}
      onSend={jest.fn()}
      placeholder="Message"
      maxLength={5}
    />,
  );
}

test('enables Send for text at the limit', async () => {
  renderComposer('Hello ');
  expect(await screen.findByRole('button', { name: 'Send' })).toBeEnabled();
});

test.each([' \n', 'Hello!'])('disables Send for %j', async (value) => {
  renderComposer(value);
  expect(await screen.findByRole('button', { name: 'Send' })).toBeDisabled();
});

test('names the limit when the text is too long', async () => {
  renderComposer('Hello!');
  expect(await screen.findByRole('alert')).toHaveTextContent('Use 5 characters or fewer.');
});

test('counts an emoji as one character', async () => {
  renderComposer('🐕'.repeat(5));
  expect(await screen.findByRole('button', { name: 'Send' })).toBeEnabled();
});
