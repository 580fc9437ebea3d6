import {
  deleteAccountContract,
  exportAccountDataContract,
} from '@crosspaws/domain/account/account-data';
import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { callFunction } from '../firebase/call-function';
import type { Session } from '../offline/session';
import { closeWalkSession } from '../walking/walk-session';
import { discardLocalSession } from './sign-out';

export async function shareAccountData({ services }: Session): Promise<void> {
  const data = await callFunction(services.firebase, exportAccountDataContract, {});
  const fileName = `crosspaws-${toCalendarDate(data.exportedAt)}.json`;
  await services.shareSheet.shareJson(fileName, JSON.stringify(data, null, 2));
}

/** Never queued: the server accepts it only just after a sign-in. */
export async function deleteOwnAccount(session: Session): Promise<void> {
  await closeWalkSession(session);
  await callFunction(session.services.firebase, deleteAccountContract, { isConfirmed: true });
  await discardLocalSession(session);
}
