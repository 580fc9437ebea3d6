import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns a function that creates an empty directory. All are removed after the test file. */
export function setUpTemporaryDirectories(): () => string {
  const parentDirectory = mkdtempSync(join(tmpdir(), 'crosspaws-routing-'));
  afterAll(() => rmSync(parentDirectory, { recursive: true }));
  return () => mkdtempSync(join(parentDirectory, 'test-'));
}
