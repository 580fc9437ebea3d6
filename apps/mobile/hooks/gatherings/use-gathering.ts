import type { Gathering } from '@crosspaws/domain/gatherings/gathering';
import type { DocumentQuery } from '../../lib/firebase/live-query';
import type { Synced } from '../../lib/offline/pending-changes';
import { useLiveDocument, type LiveDocument } from '../core/use-live-document';
import { useBlockedUids } from '../moderation/use-blocked-uids';

/**
 * A live gathering, absent when its host is blocked. Until its own listener answers, its copy in
 * the persisted `listedGatherings` is used, so that it opens at once and offline.
 */
export function useGathering<T extends Gathering>(
  query: DocumentQuery<T> | null,
  listedGatherings: Synced<T>[],
): LiveDocument<T> {
  const blockedUids = useBlockedUids();
  const live = useLiveDocument(query);
  const gathering =
    live.status === 'ready' ? live.document : listedGatherings.find(({ id }) => id === query?.id);

  if (!gathering) return live;
  return {
    ...live,
    status: 'ready',
    document: blockedUids.has(gathering.hostId) ? null : gathering,
  };
}
