import { walkRecordCollection, type WalkRecord } from '@crosspaws/domain/walk-history/walk-record';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useWalkHistoryStore } from '../../stores/walk-history-store';
import { i18n } from '../i18n/i18n';
import type { Session } from '../offline/session';
import type { UserContext } from '../offline/user-context';
import {
  buildDocumentWrite,
  describeCreation,
  describeDeletion,
  type Write,
} from '../offline/write';
import { saveWalk } from '../walking/walk-storage';
import { deleteTrackFile } from './track-files';
import { formatWalkTitle } from './walk-text';

function buildRecordCreation(record: WalkRecord): Write {
  return buildDocumentWrite(describeCreation(walkRecordCollection, record), {
    title: i18n.t('writes.save', { ns: 'walk-history' }),
    text: formatWalkTitle(record),
    isKeptOnDeletion: true,
  });
}

/** Passes the finished walks to `addWrite`. Safe to repeat, because a creation commits only once. */
export async function queueFinishedWalks(
  context: UserContext,
  addWrite: (write: Write) => Promise<unknown>,
): Promise<void> {
  if (useActiveWalkStore.getState().uid !== context.uid) return;
  for (const record of useWalkHistoryStore.getState().unqueuedRecords) {
    await addWrite(buildRecordCreation(record));
    useWalkHistoryStore.setState(({ unqueuedRecords }) => ({
      unqueuedRecords: unqueuedRecords.filter(({ id }) => id !== record.id),
    }));
    await saveWalk(context);
  }
}

export async function deleteRecordedWalk(session: Session, record: WalkRecord): Promise<void> {
  await session.outbox.submitWrite(
    buildDocumentWrite(describeDeletion(walkRecordCollection, record.id), {
      title: i18n.t('writes.delete', { ns: 'walk-history' }),
      text: formatWalkTitle(record),
    }),
  );
  await deleteTrackFile(session, record.id);
}
