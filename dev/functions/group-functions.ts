import type { createFunctions } from '@crosspaws/functions/create-functions';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';

type Functions = ReturnType<typeof createFunctions>;
type CloudFunction = Pick<HttpsFunction, '__endpoint'>;

/** Callables and scheduled jobs are both HTTP handlers. */
function isHttpFunction(cloudFunction: CloudFunction): cloudFunction is HttpsFunction {
  return !cloudFunction.__endpoint.eventTrigger;
}

/**
 * Serves every callable and scheduled job as `dispatch/<name>` and leaves the triggers as they are.
 * The emulator starts a process for each function and never ends it, so separate callables would
 * each pay a cold start and together hold gigabytes.
 */
export function groupHttpFunctions(functions: Functions): Record<string, CloudFunction> {
  const triggers: Record<string, CloudFunction> = {};
  const httpFunctions = new Map<string, HttpsFunction>();
  const jobNames: string[] = [];
  for (const [name, cloudFunction] of Object.entries<CloudFunction>(functions)) {
    if (cloudFunction.__endpoint.scheduleTrigger) jobNames.push(name);
    if (isHttpFunction(cloudFunction)) httpFunctions.set(name, cloudFunction);
    else triggers[name] = cloudFunction;
  }

  const dispatch = onRequest({ cors: false }, async (request, response) => {
    const name = request.path.slice(1);
    const httpFunction = httpFunctions.get(name);
    if (httpFunction) await httpFunction(request, response);
    else if (name === 'scheduled-jobs') response.json(jobNames);
    else response.status(404).type('text').send(`Function "${name}" does not exist`);
  });
  return { ...triggers, dispatch };
}
