import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { LOOPBACK_HOST, type BackendAddresses } from '../../../dev/backend/addresses';
import { findFreePort } from '../../../dev/backend/free-ports';
import { startHttpServer } from '../../../dev/backend/http-server';
import { runExpoExport } from '../../../scripts/expo-cli';
import { ROOT_DIRECTORY } from '../../../scripts/paths';

function exportPreview(outputDirectory: string): Promise<void> {
  return runExpoExport(['--platform', 'web', '--no-minify', '--output-dir', outputDirectory], {
    cwd: join(ROOT_DIRECTORY, 'dev/browser'),
  });
}

/** Exports dev/browser and serves it on a free port. The returned `url` selects `addresses`. */
export async function startPreview({ addresses }: { addresses: BackendAddresses }) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'crosspaws-preview-'));
  await exportPreview(outputDirectory);

  const app = new Hono();
  app.get('*', serveStatic({ root: outputDirectory }));
  app.get('*', serveStatic({ root: outputDirectory, path: 'index.html' }));
  const port = await findFreePort();
  const stopHttpServer = await startHttpServer(app, LOOPBACK_HOST, port);

  const query = new URLSearchParams({ backend: JSON.stringify(addresses) });
  return {
    url: `http://${LOOPBACK_HOST}:${port}/?${query}`,
    async stop(): Promise<void> {
      await stopHttpServer();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
