import { render, screen, userEvent, within } from '@testing-library/react-native';
import { Button } from './Button';
import { ListRow } from './ListRow';
import { Tag } from './Tag';

test("renders a trailing control outside the row's button", () => {
  render(
    <ListRow
      title="Hana"
      onPress={jest.fn()}
      trailing={<Button label="Accept" onPress={jest.fn()} />}
    />,
  );

  const rowButton = screen.getByRole('button', { name: 'Hana' });
  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  expect(within(rowButton).queryByText('Accept')).toBeNull();
});

test('treats a press on a trailing tag as a press on the row', async () => {
  const onPress = jest.fn();
  render(<ListRow title="Rabies" onPress={onPress} trailing={<Tag label="Due" tone="amber" />} />);

  await userEvent.press(screen.getByText('Due'));

  expect(onPress).toHaveBeenCalledTimes(1);
});
