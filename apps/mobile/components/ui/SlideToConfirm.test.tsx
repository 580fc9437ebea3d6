import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { SlideToConfirm } from './SlideToConfirm';

function renderSlider() {
  const onConfirm = jest.fn();
  render(<SlideToConfirm label="End walk" onConfirm={onConfirm} />);
  return { onConfirm, slider: screen.getByRole('button', { name: 'End walk' }) };
}

test('ignores a tap', async () => {
  const { onConfirm, slider } = renderSlider();
  await userEvent.press(slider);
  expect(onConfirm).not.toHaveBeenCalled();
});

test("confirms on a screen reader's activate action", () => {
  const { onConfirm, slider } = renderSlider();
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(onConfirm).toHaveBeenCalledTimes(1);
});
