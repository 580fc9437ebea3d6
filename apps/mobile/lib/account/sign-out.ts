import { useSessionStore } from '../../stores/session-store';
import { signOutOfFirebase } from '../auth/auth-state';
import { clearSessionData, type Session } from '../offline/session';
import { queueFinishedWalks } from '../walk-history/walk-record-writes';
import { closeWalkSession } from '../walking/walk-session';

export async function discardLocalSession(session: Session): Promise<void> {
  await clearSessionData(session);
  session.services.shareSheet.deleteSharedFiles();
  await session.services.mediaStore.deleteLocalCopies();
  useSessionStore.setState({ linkUrl: null });
  await signOutOfFirebase(session.services.firebase);
}

export async function signOutOfDevice(session: Session): Promise<void> {
  await closeWalkSession(session);
  await queueFinishedWalks(session, session.outbox.submitWrite).catch(
    session.services.errorReporter.report,
  );
  await discardLocalSession(session);
}
