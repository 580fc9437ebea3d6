type Teardown = () => void | Promise<void>;

const testTeardowns: Teardown[] = [];
const fileTeardowns: Teardown[] = [];
let isTestRunning = false;

/** Runs `teardown` after the current test or, when no test is running, after the file. */
export function addTeardown(teardown: Teardown): void {
  (isTestRunning ? testTeardowns : fileTeardowns).push(teardown);
}

/** Runs in reverse order of registration. A failure does not skip the remaining teardowns. */
async function runTeardowns(teardowns: Teardown[]): Promise<void> {
  const teardown = teardowns.pop();
  if (!teardown) return;
  try {
    await teardown();
  } finally {
    await runTeardowns(teardowns);
  }
}

export function registerTeardownHooks(): void {
  beforeEach(() => {
    isTestRunning = true;
  });
  afterEach(() => {
    isTestRunning = false;
    return runTeardowns(testTeardowns);
  });
  afterAll(() => runTeardowns(fileTeardowns));
}
