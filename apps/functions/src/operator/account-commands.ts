import { hasAuthUser } from '../account/account-queries';
import { disableAccount } from '../account/disable-account';
import type { ServerContext } from '../core/context';
import { OperatorError } from './operator-error';

async function assertAccountExists({ auth }: ServerContext, uid: string): Promise<void> {
  if (!(await hasAuthUser(auth, uid))) throw new OperatorError(`No account has the uid ${uid}`);
}

export async function disableUser(context: ServerContext, uid: string): Promise<string> {
  await assertAccountExists(context, uid);
  await disableAccount(context, uid);
  return `Disabled account ${uid}`;
}

export async function enableUser(context: ServerContext, uid: string): Promise<string> {
  await assertAccountExists(context, uid);
  await context.auth.updateUser(uid, { disabled: false });
  return `Enabled account ${uid}`;
}
