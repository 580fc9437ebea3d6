import { signOut } from 'firebase/auth';
import { clearSessionData, type Session } from '../offline/session';

export async function signOutOfDevice(session: Session): Promise<void> {
  await clearSessionData(session);
  await signOut(session.services.firebase.auth);
}
