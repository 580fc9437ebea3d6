import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useHardwareBack } from './use-hardware-back';

function renderBackHandler(platform: 'android' | 'ios', isEnabled: boolean) {
  jest.replaceProperty(Platform, 'OS', platform);
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  renderHook(() => useHardwareBack(onBack, isEnabled));
  return { onBack, listener: addListener.mock.lastCall?.[1] };
}

afterEach(() => jest.restoreAllMocks());

test("handles Android's back button instead of the navigator", () => {
  const { onBack, listener } = renderBackHandler('android', true);

  const isHandled = listener?.({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});

test.each([
  ['android', false],
  ['ios', true],
] as const)('adds no listener on %s when isEnabled is %p', (platform, isEnabled) => {
  expect(renderBackHandler(platform, isEnabled).listener).toBeUndefined();
});
