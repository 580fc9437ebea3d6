import type { RateLimit } from '@crosspaws/domain/core/contract';
import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { enforceRateLimit } from '@crosspaws/functions/core/rate-limit';
import { getAdminDb } from '../../support/admin';
import { recordOperations } from '../../support/firestore-operations';
import { createId } from '../../support/ids';
import { createTestContext } from '../../support/server-context';
import { addTeardown } from '../../support/teardown';

const STORED_LIMIT = { maxCount: 10, windowMs: MINUTE_MS };
const INSTANCE_LIMIT = { ...STORED_LIMIT, isPerInstance: true };
const REFUSAL = { code: 'rate-limited' };
const NOW = Date.now();

function createCounter(rateLimit: RateLimit) {
  const key = createId();
  return (weight?: number, now = NOW) =>
    enforceRateLimit(createTestContext({ now }), key, rateLimit, weight);
}

function startRecording() {
  const operations = recordOperations();
  addTeardown(operations.stopRecording);
  return operations;
}

describe.each([
  ['a stored limit', STORED_LIMIT],
  ['a per-instance limit', INSTANCE_LIMIT],
])('%s', (_description, rateLimit) => {
  test('admits weights that add up to exactly maxCount', async () => {
    const addWeight = createCounter(rateLimit);
    await addWeight(9);
    await addWeight();

    await expect(addWeight()).rejects.toMatchObject(REFUSAL);
  });

  test('does not count a refused weight', async () => {
    const addWeight = createCounter(rateLimit);
    await addWeight(6);
    await expect(addWeight(5)).rejects.toMatchObject(REFUSAL);

    await expect(addWeight(4)).resolves.toBeUndefined();
  });

  test('admits at most maxCount parallel uses', async () => {
    const addWeight = createCounter(rateLimit);

    const results = await Promise.allSettled(Array.from({ length: 20 }, () => addWeight()));

    const admittedCount = results.filter(({ status }) => status === 'fulfilled').length;
    expect(admittedCount).toBeLessThanOrEqual(rateLimit.maxCount);
  });

  test('starts a new count in the next window', async () => {
    const addWeight = createCounter(rateLimit);
    await addWeight(10);

    await expect(addWeight(1, NOW + rateLimit.windowMs)).resolves.toBeUndefined();
  });
});

test('a per-instance limit makes no billed operation', async () => {
  const operations = startRecording();

  await createCounter(INSTANCE_LIMIT)();

  expect(operations.listWrittenPaths()).toEqual([]);
  expect(await operations.countReads()).toBe(0);
});

test('refusing a key that another instance exhausted costs one read in total', async () => {
  const addWeight = createCounter(STORED_LIMIT);
  const firstUse = startRecording();
  await addWeight();
  await getAdminDb().doc(firstUse.listWrittenPaths()[0]).update({ count: STORED_LIMIT.maxCount });
  firstUse.stopRecording();
  const operations = startRecording();

  await expect(addWeight()).rejects.toMatchObject(REFUSAL);
  await expect(addWeight()).rejects.toMatchObject(REFUSAL);

  expect(operations.listWrittenPaths()).toEqual([]);
  expect(await operations.countReads()).toBe(1);
});
