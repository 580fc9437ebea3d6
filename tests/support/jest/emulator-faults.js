/** The Firestore emulator fails a write that commits while a listener closes. */
const CANCELLED_WRITE_MESSAGE = 'call already cancelled';

const testsWithMissedWrite = new WeakSet();

function hasEmulatorFault(test) {
  const errors = test.retryReasons.flat();
  return (
    testsWithMissedWrite.has(test) ||
    errors.some((error) => String(error).includes(CANCELLED_WRITE_MESSAGE))
  );
}

/** For an environment's `handleTestEvent`: limits retries to the emulator's identified faults. */
async function restrictRetries({ name, test }, { hasMissedWrite }) {
  if (name === 'test_fn_failure' && (await hasMissedWrite?.())) testsWithMissedWrite.add(test);
  // Jest does not run the body of a test that already has errors.
  if (name === 'test_retry' && !hasEmulatorFault(test)) test.errors = test.retryReasons.splice(0);
}

module.exports = { restrictRetries };
