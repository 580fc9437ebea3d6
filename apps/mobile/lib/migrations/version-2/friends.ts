import { setFriendshipContract } from '@crosspaws/domain/friends/friendship';
import type { Write } from '../../offline/write';
import type { Fields } from '../../offline/write-scope';

/** Version 1 also cancelled a sent request with the action `remove`. */
export function migrateRequestCancellation(write: Write, baseDocument: Fields): Write {
  const { operation } = write;
  if (operation.type !== 'call' || operation.name !== setFriendshipContract.name) return write;
  const input = setFriendshipContract.input.parse(operation.input);
  if (input.action !== 'remove' || baseDocument.status !== 'pending') return write;
  return { ...write, operation: { ...operation, input: { ...input, action: 'cancel' } } };
}
