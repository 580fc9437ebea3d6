import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';
import { signMediaRequest } from './media-signature';

interface StoredFile {
  contentType: string;
  content: ArrayBuffer;
}

const requireSignature = createMiddleware(async (context, next) => {
  const { req } = context;
  const expiresAt = Number(req.query('expiresAt'));
  const expectedSignature = signMediaRequest({
    method: req.method,
    path: req.path,
    contentType: req.header('content-type') ?? '',
    sizeBytes: Number(req.header('content-length') ?? 0),
    expiresAt,
  });
  if (req.query('signature') !== expectedSignature) return context.text('Invalid signature', 403);
  if (expiresAt < Date.now()) return context.text('Expired signature', 403);
  return next();
});

/** An in-memory object store: anyone reads, and a write needs a presigned URL. */
export function createMediaRoutes(): Hono {
  const filesByPath = new Map<string, StoredFile>();
  const routes = new Hono();

  routes.get('/:ownerId/:fileName', (context) => {
    const file = filesByPath.get(context.req.path);
    if (!file) return context.notFound();
    return context.body(file.content, 200, { 'content-type': file.contentType });
  });

  routes.put('/:ownerId/:fileName', requireSignature, async (context) => {
    const { req } = context;
    const contentType = req.header('content-type') ?? '';
    filesByPath.set(req.path, { contentType, content: await req.arrayBuffer() });
    return context.body(null);
  });

  routes.delete('/:ownerId/:fileName', requireSignature, (context) => {
    filesByPath.delete(context.req.path);
    return context.body(null, 204);
  });

  routes.delete('/:ownerId', requireSignature, (context) => {
    for (const path of filesByPath.keys()) {
      if (path.startsWith(`${context.req.path}/`)) filesByPath.delete(path);
    }
    return context.body(null, 204);
  });

  return routes;
}
