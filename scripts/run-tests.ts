import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';
import { assertQueriesIndexed } from '../dev/backend/index-check';
import { startBackend, type Backend } from '../dev/backend/start-backend';
import { ROOT_DIRECTORY } from './paths';
import { runCommand } from './run-command';

const PROJECTS_BY_LAYER_FLAG: Partial<Record<string, string[]>> = {
  '--layer=acceptance': ['acceptance-ios', 'acceptance-android'],
  '--layer=rules': ['rules'],
  '--layer=storage': ['storage'],
};

const JEST_PATH = require.resolve('jest/bin/jest');

/** The project flags come last, because they consume every argument that follows them. */
function getJestArguments(cliArguments: string[]): string[] {
  const projects = PROJECTS_BY_LAYER_FLAG[cliArguments[0]];
  if (projects) return [...cliArguments.slice(1), '--selectProjects', ...projects];
  return [...cliArguments, '--ignoreProjects', 'storage'];
}

/** Invalid arguments select nothing here; the test run then reports them. */
function listTestPaths(jestArguments: string[]): string[] {
  const listArguments = jestArguments.filter((argument) => !/^--(watch|json)/.test(argument));
  const { stdout } = spawnSync(process.execPath, [JEST_PATH, '--listTests', ...listArguments], {
    encoding: 'utf8',
  });
  return stdout.split('\n');
}

function includesLayer(testPaths: string[], layers: string[]): boolean {
  const directories = layers.map((layer) => join(ROOT_DIRECTORY, 'tests', layer, sep));
  return testPaths.some((path) => directories.some((directory) => path.startsWith(directory)));
}

async function runSelectedTests(jestArguments: string[]): Promise<void> {
  const jestProcess = spawn(process.execPath, [JEST_PATH, ...jestArguments], { stdio: 'inherit' });
  await once(jestProcess, 'exit');
  if (jestProcess.exitCode !== 0) process.exitCode = 1;
}

async function runWithPreview(jestArguments: string[], backend: Backend): Promise<void> {
  const { startPreview } = await import('../tests/support/browser/preview-server');
  const preview = await startPreview(backend);
  try {
    process.env.PREVIEW_URL = preview.url;
    await runSelectedTests(jestArguments);
  } finally {
    await preview.stop();
  }
}

async function runTests(): Promise<void> {
  const jestArguments = getJestArguments(process.argv.slice(2));
  const testPaths = listTestPaths(jestArguments);
  const needsPreview = includesLayer(testPaths, ['browser']);
  const needsFunctions = includesLayer(testPaths, ['functions', 'acceptance', 'app', 'browser']);
  if (!needsFunctions && !includesLayer(testPaths, ['rules'])) {
    return runSelectedTests(jestArguments);
  }

  console.log('Starting the emulators…');
  const backend = await startBackend({ withFunctions: needsFunctions, withBasemap: needsPreview });
  try {
    process.env.POINT_CLAIMS_DIRECTORY = join(dirname(backend.logPath), 'point-claims');
    await mkdir(process.env.POINT_CLAIMS_DIRECTORY);
    await (needsPreview ? runWithPreview(jestArguments, backend) : runSelectedTests(jestArguments));
    if (process.exitCode) console.log(`Emulator log: ${backend.logPath}`);
    await assertQueriesIndexed(backend.addresses);
  } finally {
    await backend.stop();
  }
}

runCommand(runTests);
