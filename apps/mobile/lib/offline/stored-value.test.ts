import { z } from 'zod';
import { defineStoredValue } from './stored-value';

const report = jest.fn();
const context = { uid: 'ana', services: { errorReporter: { report } } };
const version1Value = defineStoredValue('radius', 1, z.number());

beforeEach(() => report.mockClear());

test('converts the value of an earlier version', async () => {
  const version2Value = defineStoredValue('radius', 2, z.object({ km: z.number() }), {
    1: (km) => ({ km }),
  });
  await version1Value.writeValue(context, 3);

  expect(await version2Value.readValue(context)).toEqual({ km: 3 });
});

test('reports a version that has no migration', async () => {
  await defineStoredValue('radius', 3, z.number()).writeValue(context, 3);

  await version1Value.readValue(context);

  expect(report).toHaveBeenCalledWith(new Error('Stored value "radius" has unknown version 3'));
});
