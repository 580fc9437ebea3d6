import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

const onPress = jest.fn();

function tapButton(name: string, timeStamp: number, pageY = 200) {
  const event = { timeStamp, nativeEvent: { pageX: 300, pageY } };
  fireEvent.press(screen.getByRole('button', { name }), event);
}

beforeEach(async () => {
  onPress.mockClear();
  render(
    <>
      <Button label="Approve Ana" onPress={onPress} />
      <Button label="Approve Bruno" onPress={onPress} />
      <ListRow title="Carla" onPress={onPress} />
      <IconButton icon="plus" label="Longer" isRepeatable onPress={onPress} />
    </>,
  );
  // Icons load their font asynchronously.
  await screen.findByRole('button', { name: 'Longer' });
});

test.each(['Approve Ana', 'Approve Bruno', 'Carla'])(
  'ignores a second tap that reaches "%s" at the same position',
  (name) => {
    tapButton('Approve Ana', 1000);

    tapButton(name, 1200, 205);

    expect(onPress).toHaveBeenCalledTimes(1);
  },
);

test('accepts a later tap at the same position', () => {
  tapButton('Approve Ana', 1000);

  tapButton('Approve Bruno', 1700);

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('accepts a quick tap on the next row', () => {
  tapButton('Approve Ana', 1000);

  tapButton('Approve Bruno', 1200, 244);

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('accepts every tap on a repeatable control', () => {
  tapButton('Longer', 1000);

  tapButton('Longer', 1100);

  expect(onPress).toHaveBeenCalledTimes(2);
});
