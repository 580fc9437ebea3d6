// The Firestore emulator can miss a write that commits while a listener starts, and can fail one
// that commits while a listener closes. Tests with listeners therefore get a second attempt.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
