import { conversationCollection } from '@crosspaws/domain/chat/conversation';
import { MAX_SEEN_TEXT_LENGTH, type ReportTarget } from '@crosspaws/domain/moderation/abuse-report';
import type { QueryClient } from '@tanstack/react-query';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { isString } from 'es-toolkit/predicate/isString';
import type { QueryState } from '../offline/query-feed';

const TEXT_FIELDS = [
  'displayName',
  'name',
  'title',
  'text',
  'message',
  'note',
  'description',
  'bio',
];

/** The text of `target` in the query cache. For a conversation, the other member's messages. */
export function findSeenText(
  queryCache: QueryClient,
  { ownerId, collectionPath, documentId }: ReportTarget,
): string {
  const texts = queryCache
    .getQueriesData<QueryState<Record<string, unknown>>>({})
    .flatMap(([, state]) => state?.documents ?? [])
    .filter(({ id, conversationId, senderId }) =>
      collectionPath === conversationCollection.path
        ? conversationId === documentId && senderId === ownerId
        : id === documentId,
    )
    .flatMap((document) => TEXT_FIELDS.map((field) => document[field]).filter(isString));
  return [...uniq(compact(texts)).join('\n')].slice(0, MAX_SEEN_TEXT_LENGTH).join('');
}
