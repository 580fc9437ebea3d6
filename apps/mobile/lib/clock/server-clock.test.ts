import { MINUTE_MS, SECOND_MS } from '@crosspaws/domain/core/time';
import { recordServerTime, toServerTime } from './server-clock';

const SERVER_TIME = Date.UTC(2026, 0, 1);
const FAST_TIME = SERVER_TIME + 3 * MINUTE_MS;

test.each([3, -3])('corrects a clock that is off by %i minutes', (skewMin) => {
  const deviceTime = SERVER_TIME + skewMin * MINUTE_MS;

  recordServerTime(SERVER_TIME, deviceTime - 100, deviceTime + 100);

  expect(Math.abs(toServerTime(deviceTime) - SERVER_TIME)).toBeLessThanOrEqual(100);
});

test('keeps its estimate after a slow reply', () => {
  recordServerTime(SERVER_TIME, FAST_TIME, FAST_TIME);

  recordServerTime(SERVER_TIME, FAST_TIME - SECOND_MS, FAST_TIME + 18 * SECOND_MS);

  expect(toServerTime(FAST_TIME)).toBe(SERVER_TIME);
});

test('drops the correction once the phone has the right time', () => {
  recordServerTime(SERVER_TIME, FAST_TIME, FAST_TIME);

  recordServerTime(SERVER_TIME, SERVER_TIME, SERVER_TIME);

  expect(toServerTime(SERVER_TIME)).toBe(SERVER_TIME);
});

test('ignores a call during which the clock was set back', () => {
  recordServerTime(SERVER_TIME, FAST_TIME, SERVER_TIME - MINUTE_MS);

  expect(toServerTime(SERVER_TIME)).toBe(SERVER_TIME);
});
