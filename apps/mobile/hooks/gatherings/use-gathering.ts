import type { Gathering } from '@crosspaws/domain/gatherings/gathering';
import type { DocumentQuery, ListQuery } from '../../lib/firebase/live-query';
import type { Synced } from '../../lib/offline/pending-changes';
import { useLiveDocument, type LiveDocument } from '../core/use-live-document';
import { useMemberList } from './use-member-list';

interface GatheringQueries<T extends Gathering> {
  memberQuery: ListQuery<T>;
  summaryQuery: DocumentQuery<T>;
}

/**
 * A live gathering: its full document for a member and its summary for anyone else. It is absent
 * when its host is blocked. Until the listeners answer, its copy in the persisted
 * `listedGatherings` is used, so that it opens at once and offline.
 */
export function useGathering<T extends Gathering>(
  queries: GatheringQueries<T> | null,
  listedGatherings: Synced<T>[],
): LiveDocument<T> {
  const membership = useMemberList(queries?.memberQuery ?? null);
  const summary = useLiveDocument(queries?.summaryQuery ?? null);

  const isNonMember = membership.status === 'ready' && membership.items.length === 0;
  const loadState = isNonMember ? summary : membership;
  const hasAnswer = loadState.status === 'ready' || loadState.errorCode === 'forbidden';
  const gathering = hasAnswer
    ? (membership.items.at(0) ?? summary.document)
    : listedGatherings.find(({ id }) => id === queries?.summaryQuery.id);

  if (!gathering) return { ...loadState, document: null };
  return { ...loadState, status: 'ready', document: gathering };
}
