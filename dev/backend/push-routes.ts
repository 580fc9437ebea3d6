import { Hono } from 'hono';
import { pushSchema, type SentPush } from './dev-server-client';
import type { Log } from './log';

export function createPushRoutes(log: Log): Hono {
  const pushes: SentPush[] = [];
  const routes = new Hono();

  routes.post('/', async (context) => {
    const push = pushSchema.parse(await context.req.json());
    pushes.push({ ...push, id: pushes.length + 1, sentAt: Date.now() });
    log(`[push] ${push.title}: ${push.body}`);
    return context.body(null, 204);
  });

  routes.get('/', (context) => {
    const { token, after } = context.req.query();
    const newPushes = pushes.slice(Number(after ?? 0));
    return context.json(newPushes.filter((push) => !token || push.token.value === token));
  });

  return routes;
}
