import { idSchema } from '@crosspaws/domain/core/fields';
import type { ServerContext } from '../core/context';
import { MIGRATIONS } from '../migrations/migration-list';
import { runMigrations } from '../migrations/run-migrations';
import { disableUser, enableUser } from './account-commands';
import { OperatorError } from './operator-error';
import { dismissReport, listOpenReports, removeReportedContent } from './report-commands';
import { verifyDeployment, type Deployment } from './verify/verify-deployment';

const USAGE = `Usage: npm run operator -- <project id> <command>

  verify               Check the deployed functions, the buckets, mail and the push gateway
  migrate              Convert stored data to the current format; safe to interrupt and repeat
  reports              List the open abuse reports, oldest first
  remove <report id>   Remove the reported content with its files, and resolve its reports
  dismiss <report id>  Resolve a report and keep the content
  disable <uid>        Prevent sign-in and end the account's sessions
  enable <uid>         Allow sign-in again`;

const ID_HANDLER_BY_NAME = new Map([
  ['remove', removeReportedContent],
  ['dismiss', dismissReport],
  ['disable', disableUser],
  ['enable', enableUser],
]);

/** Resolves to the text to print. */
type OperatorCommand = (context: ServerContext, deployment: Deployment) => Promise<string>;

const COMMAND_BY_NAME = new Map<string, OperatorCommand>([
  ['verify', verifyDeployment],
  ['migrate', (context) => runMigrations(context, MIGRATIONS)],
  ['reports', listOpenReports],
]);

export function parseCommand([name, ...ids]: string[]): OperatorCommand {
  const command = COMMAND_BY_NAME.get(name);
  if (command && ids.length === 0) return command;

  const handler = ID_HANDLER_BY_NAME.get(name);
  if (!handler || ids.length !== 1) throw new OperatorError(USAGE);
  const [id] = ids;
  if (!idSchema.safeParse(id).success) {
    throw new OperatorError(`The id of "${name}" must be 1 to 64 letters, digits or hyphens`);
  }
  return (context) => handler(context, id);
}
