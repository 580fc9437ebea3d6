import { createSitRequestContract } from '@crosspaws/domain/sit-requests/sit-request';
import { migratedSitRequestSchema } from '@crosspaws/domain/sit-requests/version-1';
import { z } from 'zod';
import type { Write } from '../../offline/write';

const inputSchema = z.looseObject({ dogId: z.string() });

/** A version 1 request named one dog. */
export function migrateSitRequestDogs(write: Write): Write {
  const { operation, optimisticUpdates } = write;
  if (operation.type !== 'call' || operation.name !== createSitRequestContract.name) return write;
  const { dogId, ...details } = inputSchema.parse(operation.input);
  return {
    ...write,
    operation: { ...operation, input: { ...details, dogIds: [dogId] } },
    optimisticUpdates: optimisticUpdates.map((change) =>
      change.type === 'create'
        ? { ...change, fields: migratedSitRequestSchema.parse(change.fields) }
        : change,
    ),
  };
}
