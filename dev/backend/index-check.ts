import { partition } from 'es-toolkit';
import { z } from 'zod';
import indexFile from '../../firebase/firestore.indexes.json';
import { CommandError } from '../../scripts/run-command';
import type { BackendAddresses } from './addresses';
import { fetchOrThrow } from './dev-server-client';

const fieldSchema = z.object({
  fieldPath: z.string(),
  order: z.string().optional(),
  arrayConfig: z.string().optional(),
});

const indexUsageSchema = z.object({
  reports: z
    .array(z.object({ index: z.object({ name: z.string(), fields: z.array(fieldSchema) }) }))
    .default([]),
});

/** Lists the array field first, as the index file does; the emulator sorts it among the equalities. */
function formatIndex(collectionPath: string, fields: z.infer<typeof fieldSchema>[]): string {
  const descriptions = partition(fields, ({ arrayConfig }) => arrayConfig !== undefined)
    .flat()
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionPath}: ${descriptions.join(', ')}`;
}

/** The emulator serves any query, but records the composite index of each one with several fields. */
async function fetchUsedIndexes({ projectId, host, ports }: BackendAddresses): Promise<string[]> {
  const project = `projects/${projectId}`;
  const response = await fetchOrThrow(
    `http://${host}:${ports.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  return indexUsageSchema.parse(await response.json()).reports.map(({ index }) => {
    // The name ends with `<collection>/indexes/_`.
    const [collectionPath] = index.name.split('/').slice(-3);
    return formatIndex(collectionPath, index.fields);
  });
}

/** Throws when a query that has run in the project has no index in `firestore.indexes.json`. */
export async function assertQueriesIndexed(addresses: BackendAddresses): Promise<void> {
  const declaredIndexes = indexFile.indexes.map(({ collectionGroup, fields }) =>
    formatIndex(collectionGroup, fields),
  );
  const usedIndexes = await fetchUsedIndexes(addresses);
  const missingIndexes = usedIndexes.filter((index) => !declaredIndexes.includes(index));
  if (missingIndexes.length === 0) return;
  throw new CommandError(
    `firebase/firestore.indexes.json lacks these indexes:\n${missingIndexes.join('\n')}`,
  );
}
