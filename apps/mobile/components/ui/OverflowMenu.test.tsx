import { render, screen, userEvent } from '@testing-library/react-native';
import { OverflowMenu } from './OverflowMenu';
import '../../lib/i18n/i18n';

async function openMenu(onPress: () => void) {
  render(<OverflowMenu label="More" items={[{ label: 'Edit', icon: 'pencil', onPress }]} />);
  await userEvent.press(screen.getByRole('button', { name: 'More' }));
}

test('runs the chosen item after the sheet is dismissed', async () => {
  const countOpenSheets = jest.fn(() => screen.queryAllByRole('button', { name: 'Cancel' }).length);
  await openMenu(countOpenSheets);

  await userEvent.press(screen.getByRole('button', { name: 'Edit' }));

  expect(countOpenSheets).toHaveBeenCalledTimes(1);
  expect(countOpenSheets).toHaveReturnedWith(0);
});

test('runs no item on Cancel', async () => {
  const onPress = jest.fn();
  await openMenu(onPress);

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onPress).not.toHaveBeenCalled();
});
