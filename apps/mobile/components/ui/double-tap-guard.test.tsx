import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

const onPress = jest.fn();

function tapButton(name: string, timeStamp: number, pageY = 200) {
  const event = { timeStamp, nativeEvent: { pageX: 300, pageY } };
  return fireEvent.press(screen.getByRole('button', { name }), event);
}

beforeEach(async () => {
  onPress.mockClear();
  await render(
    <>
      <Button label="Approve Ana" onPress={onPress} />
      <Button label="Approve Bruno" onPress={onPress} />
      <ListRow title="Carla" onPress={onPress} />
      <IconButton icon="plus" label="Longer" isRepeatable onPress={onPress} />
    </>,
  );
});

test.each(['Approve Ana', 'Approve Bruno', 'Carla'])(
  'ignores a second tap that reaches "%s" at the same position',
  async (name) => {
    await tapButton('Approve Ana', 1000);

    await tapButton(name, 1200, 205);

    expect(onPress).toHaveBeenCalledTimes(1);
  },
);

test('accepts a later tap at the same position', async () => {
  await tapButton('Approve Ana', 1000);

  await tapButton('Approve Bruno', 1700);

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('accepts a quick tap on the next row', async () => {
  await tapButton('Approve Ana', 1000);

  await tapButton('Approve Bruno', 1200, 244);

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('accepts every tap on a repeatable control', async () => {
  await tapButton('Longer', 1000);

  await tapButton('Longer', 1100);

  expect(onPress).toHaveBeenCalledTimes(2);
});
