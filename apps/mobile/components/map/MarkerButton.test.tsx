import { fireEvent, render, screen } from '@testing-library/react-native';
import type { MeasureOnSuccessCallback } from 'react-native';
import { MarkerButton } from './MarkerButton';

/** What iOS reports for a marker, wherever Mapbox has drawn it. */
const TARGET_AT_ORIGIN = {
  measure: (callback: MeasureOnSuccessCallback) => callback(0, 0, 44, 44, 0, 0),
};

function createTouchEvent(pageX: number) {
  const touch = { pageX, pageY: 400 };
  const nativeEvent = { ...touch, touches: [touch], changedTouches: [touch] };
  return { nativeEvent, currentTarget: TARGET_AT_ORIGIN, timeStamp: 0, persist: jest.fn() };
}

function touchMarker(movedPt: number) {
  const onPress = jest.fn();
  render(<MarkerButton aria-label="Thor" onPress={onPress} />);
  const button = screen.getByRole('button', { name: 'Thor' });
  fireEvent(button, 'responderGrant', createTouchEvent(200));
  fireEvent(button, 'responderMove', createTouchEvent(200 + movedPt));
  fireEvent(button, 'responderRelease', createTouchEvent(200 + movedPt));
  return onPress;
}

test('accepts a tap whose finger moves outside the measured frame', () => {
  expect(touchMarker(3)).toHaveBeenCalledTimes(1);
});

test('ignores a pan that starts on the marker', () => {
  expect(touchMarker(60)).not.toHaveBeenCalled();
});
