import { reportUncaughtErrors } from './uncaught-errors';

const error = new Error('defect');
const report = jest.fn();
const defaultHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
  ErrorUtils.setGlobalHandler(defaultHandler);
  reportUncaughtErrors({ report });
});
afterEach(() => jest.useRealTimers());

test('reports a fatal error before the default handler ends the process', () => {
  ErrorUtils.getGlobalHandler()(error, true);

  expect(report).toHaveBeenCalledWith(error);
  expect(defaultHandler).not.toHaveBeenCalled();
});

test('passes a fatal error on to the default handler', () => {
  ErrorUtils.getGlobalHandler()(error, true);

  jest.runAllTimers();

  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('reports an unhandled rejection', () => {
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.calls[0];

  onUnhandled(1, error);

  expect(report).toHaveBeenCalledWith(error);
});
