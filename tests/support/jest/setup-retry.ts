// `emulator-faults.js` cancels the second attempt unless it identifies a fault of the emulator.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
