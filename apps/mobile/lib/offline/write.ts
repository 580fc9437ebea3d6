import type { FieldUpdates } from '@crosspaws/domain/core/changes';
import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import type { Contract } from '@crosspaws/domain/core/contract';
import { mediaKindSchema } from '@crosspaws/domain/media/media';
import { z } from 'zod';
import { isLocalUri } from '../media/local-uri';

const fieldsSchema = z.record(z.string(), z.unknown());
const targetShape = { path: z.string(), id: z.string() };

const changeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('create'), ...targetShape, fields: fieldsSchema }),
  z.object({ type: z.literal('update'), ...targetShape, fields: fieldsSchema }),
  z.object({ type: z.literal('delete'), ...targetShape }),
]);

const callSchema = z.object({ type: z.literal('call'), name: z.string(), input: z.unknown() });

const uploadSchema = z.object({
  uri: z.string(),
  kind: mediaKindSchema,
});

const singleWriteSchema = z.object({
  /** Names the write in the list of unsent changes. Already translated. */
  title: z.string(),
  /** What the user typed, shown in that list. */
  text: z.string(),
  operation: z.union([changeSchema, callSchema]),
  /** Uploaded first. Each `uri` is then replaced by its URL wherever it occurs in the write. */
  uploads: z.array(uploadSchema),
  /**
   * What queries show until the server confirms the write. The first names the write's subject,
   * from which the outbox derives its order and what it replaces.
   */
  optimisticUpdates: z.array(changeSchema),
  /** Made by the app, not the user: it is never listed, and a rejection removes it. */
  isSilent: z.boolean().optional(),
  /** Still sent after the user deletes a record that it refers to, other than its subject. */
  isKeptOnDeletion: z.boolean().optional(),
});

export const writeSchema = singleWriteSchema.extend({
  /** An edit that takes this write's position once it is sent, with uploads that must not delay it. */
  followUp: singleWriteSchema.optional(),
});

export type Change = z.infer<typeof changeSchema>;
export type Upload = z.infer<typeof uploadSchema>;
export type Write = z.infer<typeof writeSchema>;

type WriteOptions = Pick<Write, 'title'> &
  Partial<Pick<Write, 'text' | 'uploads' | 'isSilent' | 'isKeptOnDeletion' | 'followUp'>>;

export function describeCreation<T extends StoredDocument>(
  { path }: Collection<T>,
  document: NoInfer<T> & Record<string, unknown>,
): Change {
  return { type: 'create', path, id: document.id, fields: document };
}

export function describeUpdate<T extends StoredDocument>(
  { path }: Collection<T>,
  id: string,
  fields: FieldUpdates<NoInfer<T>>,
): Change {
  return { type: 'update', path, id, fields };
}

export function describeDeletion<T extends StoredDocument>(
  { path }: Collection<T>,
  id: string,
): Change {
  return { type: 'delete', path, id };
}

/** A direct write to a document that the user owns. It is its own optimistic update. */
export function buildDocumentWrite(change: Change, options: WriteOptions): Write {
  return { text: '', uploads: [], ...options, operation: change, optimisticUpdates: [change] };
}

export function buildCallWrite<Input extends z.ZodType>(
  { name }: Contract<Input>,
  input: z.input<Input>,
  options: WriteOptions & { optimisticUpdates?: Change[] },
): Write {
  return {
    text: '',
    uploads: [],
    optimisticUpdates: [],
    ...options,
    operation: { type: 'call', name, input },
  };
}

/** The uploads for those of `urls` that are still local files. Anyone can read a `photo`. */
export function listPhotoUploads(
  urls: (string | null)[],
  kind: 'photo' | 'private-photo' = 'photo',
): Upload[] {
  const localUris = urls.filter((url) => url !== null).filter(isLocalUri);
  return localUris.map((uri) => ({ uri, kind }));
}
