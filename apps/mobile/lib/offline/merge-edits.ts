import { applyChanges, createListChangeSchema } from '@crosspaws/domain/core/changes';
import { difference } from 'es-toolkit/array/difference';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { z } from 'zod';
import type { Change, Write } from './write';
import { getEntityId, getOperationFields, getScope, type Fields } from './write-scope';

const listChangeSchema = createListChangeSchema(z.unknown(), Infinity);

function replaceOperationFields(operation: Write['operation'], fields: Fields): Write['operation'] {
  if (operation.type === 'delete') return operation;
  return operation.type === 'call' ? { ...operation, input: fields } : { ...operation, fields };
}

function removeUnusedUploads(write: Write): Write {
  const uploads = write.uploads.filter(({ uri }) => getScope(write).referencedIds.has(uri));
  return { ...write, uploads: uniqBy(uploads, ({ uri }) => uri) };
}

function getRemainingFollowUp({ followUp }: Write, laterEdit: Write): Write['followUp'] {
  return (followUp && subtractEdit(followUp, laterEdit)) ?? undefined;
}

function applyOptimisticUpdates(change: Change, edit: Write): Change {
  const update = edit.optimisticUpdates.find(
    ({ path, id }) => path === change.path && id === change.id,
  );
  if (change.type !== 'create' || update?.type !== 'update') return change;
  return { ...change, fields: applyChanges(change.fields, update.fields) };
}

/** A call refuses a field that its contract lacks, such as the note of a dose's health record. */
export function canAmendCreation(creation: Write, edit: Write): boolean {
  if (getEntityId(creation, 'create') === null) return false;
  if (creation.operation.type !== 'call') return true;
  const input = getOperationFields(creation.operation);
  return Object.keys(getScope(edit).editedFields ?? {}).every((name) => name in input);
}

/** `creation` with the values of a later `edit` of its record. */
export function amendCreation(creation: Write, edit: Write): Write {
  const fields = applyChanges(
    getOperationFields(creation.operation),
    getScope(edit).editedFields ?? {},
  );
  return removeUnusedUploads({
    ...creation,
    text: edit.text || creation.text,
    followUp: getRemainingFollowUp(creation, edit),
    operation: replaceOperationFields(creation.operation, fields),
    uploads: [...creation.uploads, ...edit.uploads],
    optimisticUpdates: creation.optimisticUpdates.map((change) =>
      applyOptimisticUpdates(change, edit),
    ),
  });
}

/** Undefined when `laterChange` overrides all of `change`. */
function subtractChange(change: unknown, laterChange: unknown): unknown {
  if (laterChange === undefined) return change;
  const listChange = listChangeSchema.safeParse(change).data;
  const laterListChange = listChangeSchema.safeParse(laterChange).data;
  if (!listChange || !laterListChange) return undefined;
  const laterItems = [...laterListChange.added, ...laterListChange.removed];
  const added = difference(listChange.added, laterItems);
  const removed = difference(listChange.removed, laterItems);
  return added.length + removed.length === 0 ? undefined : { added, removed };
}

/** The part of `edit` that `laterEdit` of the same record does not override, or null for none. */
export function subtractEdit(edit: Write, laterEdit: Write): Write | null {
  const laterFields = {
    ...getScope(laterEdit).editedFields,
    ...(laterEdit.followUp && getScope(laterEdit.followUp).editedFields),
  };
  const followUp = getRemainingFollowUp(edit, laterEdit);
  const remainingFields = Object.entries(getScope(edit).editedFields ?? {})
    .map(([name, change]) => [name, subtractChange(change, laterFields[name])] as const)
    .filter(([, change]) => change !== undefined);
  if (remainingFields.length === 0) return followUp ?? null;

  const { operation } = edit;
  const changes = Object.fromEntries(remainingFields);
  const fields =
    operation.type === 'call' ? { ...getOperationFields(operation), changes } : changes;
  return removeUnusedUploads({
    ...edit,
    followUp,
    operation: replaceOperationFields(operation, fields),
  });
}
