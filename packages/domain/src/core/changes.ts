import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';
import { idSchema } from './fields';

/** An edit of a list. Unlike the resulting list, it keeps the items that another edit added. */
interface ListChange<Item> {
  added: Item[];
  removed: Item[];
}

/** The fields of `T` that an edit changes. */
export type Changes<T> = {
  [Field in keyof T]?: T[Field] extends (infer Item)[] ? ListChange<Item> : T[Field];
};

/** Like `Changes`, but a list may also be replaced whole. */
export type FieldUpdates<T> = { [Field in keyof T]?: T[Field] | Changes<T>[Field] };

export function createListChangeSchema<Item extends z.ZodType>(item: Item, maxLength: number) {
  const items = z.array(item).max(maxLength);
  return z.strictObject({ added: items, removed: items });
}

/** The input of a callable that edits some of the fields in `shape`. */
export function createUpdateSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.strictObject({ id: idSchema, changes: z.strictObject(shape).partial() });
}

/** The change that adds `item` to a list or removes it. */
export function buildItemChange<Item>(item: Item, isIncluded: boolean): ListChange<Item> {
  return isIncluded ? { added: [item], removed: [] } : { added: [], removed: [item] };
}

const listChangeSchema = createListChangeSchema(z.unknown(), Infinity);

function getFieldChange(initialValue: unknown, value: unknown): unknown {
  if (!Array.isArray(initialValue) || !Array.isArray(value)) {
    return isEqual(initialValue, value) ? undefined : value;
  }
  const added = difference(value, initialValue);
  const removed = difference(initialValue, value);
  return added.length + removed.length === 0 ? undefined : { added, removed };
}

/** The fields of `values` that differ from `initialValues`, the values that a form opened with. */
export function getChanges<T extends Record<string, unknown>>(
  initialValues: NoInfer<T>,
  values: T,
): Changes<T> {
  const changes: Changes<T> = {};
  for (const [field, value] of Object.entries(values)) {
    const change = getFieldChange(initialValues[field], value);
    if (change !== undefined) Object.assign(changes, { [field]: change });
  }
  return changes;
}

function applyFieldChange(value: unknown, change: unknown): unknown {
  if (!Array.isArray(value)) return change;
  const listChange = listChangeSchema.safeParse(change).data;
  return listChange ? union(difference(value, listChange.removed), listChange.added) : change;
}

export function applyChanges<T extends object>(values: T, changes: NoInfer<FieldUpdates<T>>): T {
  const changedEntries = Object.entries(changes).map(([field, change]) => [
    field,
    applyFieldChange(Reflect.get(values, field), change),
  ]);
  return { ...values, ...Object.fromEntries(changedEntries) };
}
