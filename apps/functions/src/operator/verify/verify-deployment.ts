import type { ServerContext } from '../../core/context';
import { OperatorError } from '../operator-error';
import { checkPrivateBucket, checkPublicBucket } from './bucket-checks';
import { checkGatewayAccess, checkMail, checkPushDelivery } from './delivery-checks';
import { checkCallables, checkTokenSigning } from './function-checks';

export interface Deployment {
  /** The address under which each function is served by its name. */
  functionsUrl: string;
  pushGatewayUrl: string;
}

/** `fetch` keeps the reason for a failure in `cause`. */
function describeError(error: unknown): string[] {
  const cause = error instanceof Error ? error.cause : undefined;
  return [cause ? `${String(error)} (${String(cause)})` : String(error)];
}

/** Resolves to one line per check, or throws those lines when a check finds a problem. */
export async function verifyDeployment(
  context: ServerContext,
  { functionsUrl, pushGatewayUrl }: Deployment,
): Promise<string> {
  const checks = {
    Callables: checkCallables(context, functionsUrl),
    'Token signing': checkTokenSigning(context, functionsUrl),
    'Public bucket': checkPublicBucket(context.mediaStorage),
    'Private bucket': checkPrivateBucket(context.mediaStorage),
    Mail: checkMail(context),
    'Push gateway': checkGatewayAccess(pushGatewayUrl),
    'iOS push': checkPushDelivery(context.pushSender, 'ios'),
    'Android push': checkPushDelivery(context.pushSender, 'android'),
  };
  const results = await Promise.all(
    Object.entries(checks).map(async ([name, check]) => ({
      name,
      problems: await check.catch(describeError),
    })),
  );
  const report = results
    .map(({ name, problems }) => `${name}: ${problems.join('\n  ') || 'OK'}`)
    .join('\n');
  if (results.some(({ problems }) => problems.length > 0)) throw new OperatorError(report);
  return report;
}
