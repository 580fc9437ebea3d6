import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { isString } from 'es-toolkit/predicate/isString';
import type { Change, Write } from './write';

export type Fields = Record<string, unknown>;

/** The records that a write changes and refers to. */
interface WriteScope {
  /** The first optimistic update, or the call itself when it has none. */
  subject: { type: Change['type'] | 'call'; path: string; id: string | null };
  /** `path/id` of the subject, then of every other changed document. */
  recordKeys: string[];
  /** The operation's `…Id` fields, such as a comment's `postId`. */
  parentIds: string[];
  /** Every string in the operation and every changed id, with joined ids split into their parts. */
  referencedIds: Set<string>;
  /** The changed fields of an edit; null for any other write. */
  editedFields: Fields | null;
}

const ID_SEPARATOR = '_';
const scopeByWrite = new WeakMap<Write, WriteScope>();

function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  if (typeof value !== 'object' || value === null) return [];
  return Object.values(value).flatMap(listStrings);
}

/** A call's input, or a direct write's fields. */
export function getOperationFields(operation: Write['operation']): Fields {
  if (operation.type === 'delete') return {};
  if (operation.type !== 'call') return operation.fields;
  return isPlainObject(operation.input) ? operation.input : {};
}

function deriveScope({ operation, optimisticUpdates }: Write): WriteScope {
  const fields = getOperationFields(operation);
  const operationSubject =
    operation.type === 'call'
      ? { type: operation.type, path: operation.name, id: isString(fields.id) ? fields.id : null }
      : operation;
  const records = optimisticUpdates.length > 0 ? optimisticUpdates : [operationSubject];
  const strings = listStrings([fields, records.map(({ id }) => id)]);
  const editedFields = operation.type === 'update' ? fields : fields.changes;
  return {
    subject: records[0],
    recordKeys: records.map(({ path, id }) => `${path}/${id}`),
    parentIds: Object.keys(fields)
      .filter((name) => name.endsWith('Id'))
      .map((name) => fields[name])
      .filter(isString),
    referencedIds: new Set(strings.flatMap((text) => [text, ...text.split(ID_SEPARATOR)])),
    editedFields: isPlainObject(editedFields) ? editedFields : null,
  };
}

export function getScope(write: Write): WriteScope {
  const scope = scopeByWrite.get(write) ?? deriveScope(write);
  scopeByWrite.set(write, scope);
  return scope;
}

export function hasSameSubject(first: Write, second: Write): boolean {
  return getScope(first).recordKeys[0] === getScope(second).recordKeys[0];
}

/**
 * The id of the entity that `write` creates or deletes. A joined id names a relation instead, such
 * as a friendship, which can be created again and shares its id with a conversation.
 */
export function getEntityId(write: Write, type: 'create' | 'delete'): string | null {
  const { subject } = getScope(write);
  return subject.type === type && !subject.id?.includes(ID_SEPARATOR) ? subject.id : null;
}
