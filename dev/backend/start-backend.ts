import { copyFile, mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { noop, once } from 'es-toolkit';
import { CACHE_DIRECTORY, ROOT_DIRECTORY, RULES_PATH } from '../../scripts/paths';
import { CommandError } from '../../scripts/run-command';
import { getFunctionsUrl, getListenHost, type BackendAddresses } from './addresses';
import { prepareBasemap, prepareRegions } from './build-artifacts';
import { startDevServer } from './dev-server';
import { fetchOrThrow } from './dev-server-client';
import { startEmulators } from './emulators';
import { setBackendEnvironment } from './environment';
import { createIsolatedAddresses } from './free-ports';
import { bundleDevFunctions, watchDevFunctions } from './functions-bundle';
import type { Log } from './log';
import { assertPortsFree, assertPrerequisites } from './preflight';

/** The emulator's file watcher ignores every path under a dot directory such as `.cache`. */
const WATCHED_FUNCTIONS_DIRECTORY = join(ROOT_DIRECTORY, 'dev/functions/dist');

interface BackendOptions {
  /** Defaults to free ports and a new project id. */
  addresses?: BackendAddresses;
  /** Defaults to true. */
  withFunctions?: boolean;
  /** Defaults to `withFunctions`. The Auth emulator accounts for most of the start-up time. */
  withAuth?: boolean;
  withBasemap?: boolean;
  /** Reloads the functions and rules when they change, instead of running a snapshot of them. */
  watchSources?: boolean;
  log?: Log;
}

export interface Backend {
  addresses: BackendAddresses;
  logPath: string;
  /** Resolves when the emulators have exited, whether or not `stop` was called. */
  exited: Promise<void>;
  stop(): Promise<void>;
}

interface BackendRun extends BackendOptions {
  addresses: BackendAddresses;
  log: Log;
  runDirectory: string;
  /** Called in reverse order when the run stops or fails to start. */
  cleanups: (() => Promise<void>)[];
}

async function prepareRules({ watchSources, runDirectory }: BackendRun): Promise<string> {
  if (watchSources) return RULES_PATH;
  const snapshotPath = join(runDirectory, 'firestore.rules');
  await copyFile(RULES_PATH, snapshotPath);
  return snapshotPath;
}

async function prepareFunctions(run: BackendRun): Promise<string> {
  const { watchSources, runDirectory, cleanups, log } = run;
  const directory = watchSources ? WATCHED_FUNCTIONS_DIRECTORY : join(runDirectory, 'functions');
  cleanups.push(() => rm(directory, { recursive: true, force: true }));
  await bundleDevFunctions(directory);
  if (watchSources) cleanups.push(await watchDevFunctions(directory, log));
  return directory;
}

/** The emulator reports itself ready even when the bundle throws. This also warms one worker. */
async function assertFunctionsLoaded(addresses: BackendAddresses, logPath: string): Promise<void> {
  try {
    await fetchOrThrow(`${getFunctionsUrl(addresses)}/api`, {
      method: 'OPTIONS',
      headers: { origin: getFunctionsUrl(addresses) },
    });
  } catch (cause) {
    throw new CommandError(`The functions did not load. See ${logPath}`, { cause });
  }
}

async function startServices(run: BackendRun) {
  const { addresses, runDirectory, cleanups, log } = run;
  const { withFunctions = true, withAuth = withFunctions, withBasemap } = run;
  await mkdir(runDirectory, { recursive: true });
  await prepareRegions();
  if (withBasemap) await prepareBasemap();
  cleanups.push(await startDevServer(run));
  const rulesPath = await prepareRules(run);
  const functionsDirectory = withFunctions ? await prepareFunctions(run) : undefined;
  const emulators = await startEmulators(
    { addresses, runDirectory, rulesPath, withAuth, functionsDirectory },
    log,
  );
  cleanups.push(emulators.stop);
  if (withFunctions) await assertFunctionsLoaded(addresses, emulators.logPath);
  return emulators;
}

/** Starts an empty backend. It also stops when this process ends, however that happens. */
export async function startBackend(options: BackendOptions = {}): Promise<Backend> {
  const addresses = options.addresses ?? (await createIsolatedAddresses());
  await assertPrerequisites();
  await assertPortsFree(getListenHost(addresses), addresses.ports);
  setBackendEnvironment(addresses);

  const runDirectory = join(CACHE_DIRECTORY, 'backends', addresses.projectId);
  const run: BackendRun = {
    ...options,
    log: options.log ?? noop,
    addresses,
    runDirectory,
    cleanups: [],
  };
  const stopBackend = once(async () => {
    for (const cleanup of run.cleanups.reverse()) await cleanup();
  });

  try {
    const { logPath, exited } = await startServices(run);
    return { addresses, logPath, exited, stop: stopBackend };
  } catch (error) {
    await stopBackend();
    throw error;
  }
}
