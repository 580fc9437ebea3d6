import { difference } from 'es-toolkit/array/difference';
import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod';
import type { Write } from '../../offline/write';
import type { Fields } from '../../offline/write-scope';

const SAVE_NAME_PATTERN = /^save(PlannedWalk|Event|LostReport|Post|Comment|Circle|Listing)$/;
const IMMUTABLE_FIELDS = ['id', 'dogId', 'circleId', 'postId'];

const inputSchema = z.record(z.string(), z.unknown());

function toListChange(items: unknown[], baseItems: unknown) {
  return { added: items, removed: Array.isArray(baseItems) ? difference(baseItems, items) : [] };
}

/** Version 1 did not record what an edit changed, so every field counts as changed. */
function toChanges(input: Fields, baseDocument: Fields) {
  const entries = Object.entries(omit(input, IMMUTABLE_FIELDS)).map(([field, value]) => [
    field,
    Array.isArray(value) ? toListChange(value, baseDocument[field]) : value,
  ]);
  return Object.fromEntries(entries);
}

/** Converts a `save…` call to the creation or the edit that its optimistic update describes. */
export function splitSave(write: Write, baseDocument: Fields): Write {
  const { operation, optimisticUpdates } = write;
  if (operation.type !== 'call') return write;
  const recordName = SAVE_NAME_PATTERN.exec(operation.name)?.[1];
  if (!recordName) return write;
  if (optimisticUpdates.at(0)?.type === 'create') {
    return { ...write, operation: { ...operation, name: `create${recordName}` } };
  }

  const version1Input = inputSchema.parse(operation.input);
  const input = { id: version1Input.id, changes: toChanges(version1Input, baseDocument) };
  return { ...write, operation: { ...operation, name: `update${recordName}`, input } };
}
