import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';
import { signMediaRequest } from './media-signature';

interface StoredFile {
  contentType: string;
  content: ArrayBuffer;
}

const OBJECT_ROUTE = '/:ownerId/:fileName';

function getKey({ ownerId, fileName }: { ownerId: string; fileName: string }): string {
  return `${ownerId}/${fileName}`;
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

function createBucketRoutes({ isPublic }: { isPublic: boolean }): Hono {
  const filesByKey = new Map<string, StoredFile>();
  const routes = new Hono();

  routes.get('/', requireSignature, (context) => {
    const prefix = context.req.query('prefix') ?? '';
    return context.json([...filesByKey.keys()].filter((key) => key.startsWith(prefix)));
  });

  if (!isPublic) routes.get(OBJECT_ROUTE, requireSignature);
  routes.get(OBJECT_ROUTE, (context) => {
    const file = filesByKey.get(getKey(context.req.param()));
    if (!file) return context.notFound();
    return context.body(file.content, 200, { 'content-type': file.contentType });
  });

  routes.put(OBJECT_ROUTE, requireSignature, async (context) => {
    const { req } = context;
    const contentType = req.header('content-type') ?? '';
    filesByKey.set(getKey(req.param()), { contentType, content: await req.arrayBuffer() });
    return context.body(null);
  });

  routes.delete(OBJECT_ROUTE, requireSignature, (context) => {
    filesByKey.delete(getKey(context.req.param()));
    return context.body(null, 204);
  });

  return routes;
}

/** Two in-memory buckets. Every request needs a presigned URL, except reading a public file. */
export function createMediaRoutes(): Hono {
  return new Hono()
    .route('/private', createBucketRoutes({ isPublic: false }))
    .route('/', createBucketRoutes({ isPublic: true }));
}
