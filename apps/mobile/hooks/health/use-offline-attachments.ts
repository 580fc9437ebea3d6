import { compact } from 'es-toolkit/array/compact';
import { useEffect } from 'react';
import { getAttachmentRecordsQuery } from '../../lib/health/health-queries';
import { keepFilesOffline } from '../../lib/media/keep-files-offline';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

/** Keeps a copy of each of the user's attachments on the phone, and none of a deleted record. */
export function useOfflineAttachments(): void {
  const { uid, services } = useSession();
  const { items, status, isStale } = useLiveList(getAttachmentRecordsQuery(uid));
  const isConfirmed = status === 'ready' && !isStale;
  // A string, so that the effect runs again only when the set of files changes.
  const joinedUrls = compact(items.map(({ attachmentUrl }) => attachmentUrl)).join(' ');

  useEffect(() => {
    if (isConfirmed) return keepFilesOffline(services, joinedUrls.split(' '));
  }, [isConfirmed, joinedUrls, services]);
}
