import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';
import { createIsolatedAddresses } from '../dev/backend/free-ports';
import { assertQueriesIndexed } from '../dev/backend/index-check';
import { startBackend } from '../dev/backend/start-backend';
import { ROOT_DIRECTORY } from '../scripts/paths';
import { runCommand } from '../scripts/run-command';
import { startPreview } from './support/browser/preview-server';

const SLOW_PROJECTS = ['properties', 'acceptance-android', 'app', 'browser'];

const PROJECTS_BY_LAYER_FLAG: Partial<Record<string, string[]>> = {
  '--layer=acceptance': ['acceptance-ios', 'acceptance-android'],
  '--layer=rules': ['rules'],
  '--layer=slow': SLOW_PROJECTS,
  '--layer=storage': ['storage'],
};

const JEST_PATH = require.resolve('jest/bin/jest');

/** The project flags come last, because they consume every argument that follows them. */
function getJestArguments(cliArguments: string[]): string[] {
  const projects = PROJECTS_BY_LAYER_FLAG[cliArguments[0]];
  if (projects) return [...cliArguments.slice(1), '--selectProjects', ...projects];
  const hasPath = cliArguments.some((argument) => !argument.startsWith('-'));
  return [...cliArguments, '--ignoreProjects', 'storage', ...(hasPath ? [] : SLOW_PROJECTS)];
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

async function runJest(jestArguments: string[], env?: Partial<NodeJS.ProcessEnv>): Promise<void> {
  const jestProcess = spawn(process.execPath, [JEST_PATH, ...jestArguments], {
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  await once(jestProcess, 'exit');
  if (jestProcess.exitCode !== 0) process.exitCode = 1;
}

async function runTests(): Promise<void> {
  const jestArguments = getJestArguments(process.argv.slice(2));
  const testPaths = listTestPaths(jestArguments);
  const needsPreview = includesLayer(testPaths, ['browser']);
  const needsFunctions = includesLayer(testPaths, ['functions', 'acceptance', 'app', 'browser']);
  if (!needsFunctions && !includesLayer(testPaths, ['rules'])) {
    return runJest(jestArguments);
  }

  console.log('Starting the emulators…');
  const addresses = await createIsolatedAddresses();
  const [backend, preview] = await Promise.all([
    startBackend({ addresses, withFunctions: needsFunctions, withBasemap: needsPreview }),
    needsPreview ? startPreview({ addresses }) : undefined,
  ]);
  try {
    const pointClaimsDirectory = join(dirname(backend.logPath), 'point-claims');
    await mkdir(pointClaimsDirectory);
    await runJest(jestArguments, {
      POINT_CLAIMS_DIRECTORY: pointClaimsDirectory,
      PREVIEW_URL: preview?.url,
    });
    if (process.exitCode) console.log(`Emulator log: ${backend.logPath}`);
    await assertQueriesIndexed(addresses);
  } finally {
    await Promise.all([preview?.stop(), backend.stop()]);
  }
}

runCommand(runTests);
