import type { ErrorCode } from '@crosspaws/domain/core/errors';
import { ENTRY_FORMAT_VERSION, type OutboxEntry } from './outbox-entry';
import { buildDocumentWrite, type Change, type Upload, type Write } from './write';
import type { Fields } from './write-scope';

/** Uploads every `file:` URI in `change`. */
function buildWrite(change: Change): Write {
  const uris = JSON.stringify(change).match(/file:[^"]+/g) ?? [];
  const uploads = uris.map((uri): Upload => ({ uri, kind: 'photo' }));
  return buildDocumentWrite(change, { title: `${change.type} ${change.id}`, uploads });
}

export function buildCreation(path: string, id: string, fields: Fields = {}): Write {
  return buildWrite({ type: 'create', path, id, fields: { id, ownerId: 'ana', ...fields } });
}

export function buildEdit(path: string, id: string, fields: Fields): Write {
  return buildWrite({ type: 'update', path, id, fields });
}

export function buildDeletion(path: string, id: string): Write {
  return buildWrite({ type: 'delete', path, id });
}

/** A call with the optimistic updates of `write`. */
export function toCall(write: Write, name: string, input: Fields): Write {
  return { ...write, operation: { type: 'call', name, input } };
}

export function buildMessage(conversationId: string, id: string, fields: Fields = {}): Write {
  const write = buildCreation('messages', id, { conversationId, ...fields });
  const update: Change = { type: 'update', path: 'conversations', id: conversationId, fields: {} };
  return { ...write, optimisticUpdates: [...write.optimisticUpdates, update] };
}

export function markFailed(write: Write): Write & { errorCode: ErrorCode } {
  return { ...write, errorCode: 'forbidden' };
}

export function buildEntries(writes: (Write & { errorCode?: ErrorCode })[]): OutboxEntry[] {
  return writes.map(({ errorCode = null, ...write }, index) => ({
    version: ENTRY_FORMAT_VERSION,
    sequence: index + 1,
    writeId: `write-${index}`,
    write,
    uploadedFiles: [],
    errorCode,
  }));
}
