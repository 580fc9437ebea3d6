import { signOut } from 'firebase/auth';
import { useSessionStore } from '../../stores/session-store';
import { removeDeviceToken } from '../notifications/device-token';
import { clearSessionData, type Session } from '../offline/session';
import { closeWalkSession } from '../walking/walk-session';

export async function discardLocalSession(session: Session): Promise<void> {
  await clearSessionData(session);
  session.services.shareSheet.deleteSharedFiles();
  useSessionStore.setState({ linkUrl: null });
  await signOut(session.services.firebase.auth);
}

export async function signOutOfDevice(session: Session): Promise<void> {
  await Promise.all([closeWalkSession(session), removeDeviceToken(session)]);
  await discardLocalSession(session);
}
