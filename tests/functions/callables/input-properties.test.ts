import { partition, uniq, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { callFunctionByName } from '../../../apps/mobile/lib/firebase/call-function';
import {
  dumpDatabase,
  isolateDatabase,
  type DumpedDocument,
} from '../../support/isolated-database';
import {
  createMalformedInputs,
  createNearValidInputs,
  createOversizedInputs,
  listLoneSurrogateInputs,
} from './input-arbitraries';
import { DEPLOYED_CALLABLES, runWithRollback } from './run-callable';
import { createScenario, type Scenario } from './scenario';
import { SIGNED_IN_CALLS, VALID_CALLS, type ValidCall } from './valid-calls';

const SEED = 1;
const SAMPLE_COUNT = 300;
/** Per callable. Only an input that passes validation reaches the emulator and costs time. */
const MAX_HANDLED_INPUT_COUNT = 10;

isolateDatabase();

let scenario: Scenario;
let baseline: DumpedDocument[];

beforeAll(async () => {
  // `reportError` would print every input that it accepts.
  jest.spyOn(jest.requireActual('firebase-functions/logger'), 'write').mockImplementation();
  scenario = await createScenario();
  baseline = await dumpDatabase();
});

function callAsOwner({ contract }: ValidCall, input: unknown) {
  return runWithRollback({ name: contract.name, input, uid: scenario.owner.uid }, baseline);
}

/** Distinct near-valid and malformed inputs, split by whether they satisfy the contract's schema. */
function sampleInputs({ contract, buildInput }: ValidCall) {
  const validInput = buildInput(scenario);
  const samples = [createNearValidInputs(validInput), createMalformedInputs(validInput)].flatMap(
    (arbitrary) => fc.sample(arbitrary, { seed: SEED, numRuns: SAMPLE_COUNT }),
  );
  const [wellFormedInputs, invalidInputs] = partition(
    uniqBy([...listLoneSurrogateInputs(validInput), ...samples], (input) => JSON.stringify(input)),
    (input) => contract.input.safeParse(input).success,
  );
  return { wellFormedInputs, invalidInputs };
}

/** Runs `assertInput` once for each of `inputs`. A failure names its input. */
function assertForEach(inputs: unknown[], assertInput: (input: unknown) => Promise<void>) {
  const examples = inputs.map((input): [unknown] => [input]);
  return fc.assert(fc.asyncProperty(fc.constantFrom(...inputs), assertInput), {
    seed: SEED,
    examples,
    numRuns: inputs.length,
    endOnFailure: true,
  });
}

test('the tested contracts are exactly the deployed callables', () => {
  const testedNames = uniq(VALID_CALLS.map(({ contract }) => contract.name));

  expect(testedNames.sort()).toEqual(Object.keys(DEPLOYED_CALLABLES).sort());
});

test.each(SIGNED_IN_CALLS)(
  '$contract.name refuses a signed-out caller without a write',
  async ({ contract, buildInput }) => {
    const result = await runWithRollback(
      { name: contract.name, input: buildInput(scenario), uid: null },
      baseline,
    );

    expect(result).toEqual({ errorCode: 'unauthenticated', writtenPaths: [] });
  },
);

describe.each(VALID_CALLS)('$contract.name', (call) => {
  test('accepts the input that the other tests mutate', async () => {
    const { errorCode, writtenPaths } = await callAsOwner(call, call.buildInput(scenario));

    expect(errorCode).toBeNull();
    // At least the rate limit's counter, which shows that writes are detected.
    if (!call.contract.rateLimit.isPerInstance) expect(writtenPaths).not.toEqual([]);
  });

  async function assertRefused(input: unknown): Promise<void> {
    expect(await callAsOwner(call, input)).toEqual({
      errorCode: expect.any(String),
      writtenPaths: [],
    });
  }

  test('refuses invalid input without a write', () =>
    assertForEach(sampleInputs(call).invalidInputs, assertRefused));

  test('refuses oversized input without a write', () => {
    const inputs = createOversizedInputs(call.buildInput(scenario));

    return fc.assert(fc.asyncProperty(inputs, assertRefused), { seed: SEED, numRuns: 50 });
  });

  test('never fails internally on unusual input that passes validation', () => {
    const inputs = sampleInputs(call).wellFormedInputs.slice(0, MAX_HANDLED_INPUT_COUNT);

    return assertForEach(inputs, async (input) => {
      const { errorCode, output } = await callAsOwner(call, input);

      expect(errorCode).not.toBe('unavailable');
      if (errorCode === null) expect(call.contract.output.safeParse(output).error).toBeUndefined();
    });
  });

  test('sends its refusal to the client as a CallableError', async () => {
    const result = callFunctionByName(scenario.owner.firebase, call.contract.name, ['malformed'], {
      group: call.contract.group,
    });

    await expect(result).rejects.toMatchObject({ name: 'CallableError', code: 'invalid-input' });
  });
});
