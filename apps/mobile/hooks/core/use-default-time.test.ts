import { HOUR_MS } from '@crosspaws/domain/core/time';
import { renderHook } from '@testing-library/react-native';
import { useClockStore } from '../../stores/clock-store';
import { useDefaultTime } from './use-default-time';

test("defaults to the server's time on a phone whose clock is fast", () => {
  useClockStore.setState({ offsetMs: -HOUR_MS });

  const { result } = renderHook(useDefaultTime);

  expect(result.current.defaultTime).toBeLessThanOrEqual(Date.now() - HOUR_MS);
});

test('corrects an untouched default once the offset is known', () => {
  const { defaultTime, resolveTime } = renderHook(useDefaultTime).result.current;

  useClockStore.setState({ offsetMs: -HOUR_MS });

  expect(resolveTime(defaultTime)).toBe(defaultTime - HOUR_MS);
});

test('keeps a time that the user chose', () => {
  const { defaultTime, resolveTime } = renderHook(useDefaultTime).result.current;

  useClockStore.setState({ offsetMs: -HOUR_MS });

  expect(resolveTime(defaultTime - 1)).toBe(defaultTime - 1);
});
