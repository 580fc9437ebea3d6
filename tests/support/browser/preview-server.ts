import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { LOOPBACK_HOST, type BackendAddresses } from '../../../dev/backend/addresses';
import { findFreePort } from '../../../dev/backend/free-ports';
import { startHttpServer } from '../../../dev/backend/http-server';
import { spawnExpo } from '../../../scripts/expo-cli';
import { ROOT_DIRECTORY } from '../../../scripts/paths';

async function exportPreview(outputDirectory: string): Promise<void> {
  const expo = spawnExpo(
    ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    { cwd: join(ROOT_DIRECTORY, 'dev/browser') },
  );
  const [stdout, stderr] = await Promise.all([
    text(expo.stdout),
    text(expo.stderr),
    once(expo, 'close'),
  ]);
  if (expo.exitCode !== 0) throw new Error(`The export of dev/browser failed:\n${stdout}${stderr}`);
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
