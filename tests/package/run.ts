import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { movePoint } from '@crosspaws/domain/geo/point';
import { getRouteContract } from '@crosspaws/domain/walking/route';
import { SECRET_NAMES } from '@crosspaws/functions/config';
import { callFunction } from '@crosspaws/mobile/lib/firebase/call-function';
import { differenceBy } from 'es-toolkit';
import { deleteApp } from 'firebase/app';
import { z } from 'zod';
import { LOOPBACK_HOST, type BackendAddresses } from '../../dev/backend/addresses';
import { connectAdmin } from '../../dev/backend/admin';
import { startEmulators } from '../../dev/backend/emulators';
import { setBackendEnvironment } from '../../dev/backend/environment';
import { createIsolatedAddresses } from '../../dev/backend/free-ports';
import { DEMO_POSITION, getSeedEmail, TEST_PASSWORD } from '../../dev/seed/logins';
import { createVerifiedUser } from '../../dev/seed/verified-user';
import { createNodeClient, signInSeedOwner } from '../../dev/walkers/node-client';
import { LOCKFILE_NAME, runPackageNpm } from '../../scripts/build-functions';
import {
  FUNCTIONS_DIRECTORY,
  FUNCTIONS_OUTPUT_DIRECTORY,
  ROOT_DIRECTORY,
  RULES_PATH,
} from '../../scripts/paths';
import { CommandError, runCommand } from '../../scripts/run-command';

const UID = 'walker';
const STRAIGHT_DISTANCE_M = 1200;

const lockfileSchema = z.object({
  packages: z.record(z.string(), z.object({ integrity: z.string().optional() })),
});

async function readLockedPackages(directory: string) {
  const json = await readFile(join(directory, LOCKFILE_NAME), 'utf8');
  const { packages } = lockfileSchema.parse(JSON.parse(json));
  return Object.entries(packages).map(([path, { integrity }]) => ({ path, integrity }));
}

async function assertTestedVersionsLocked(directory: string): Promise<void> {
  const untestedPackages = differenceBy(
    await readLockedPackages(directory),
    await readLockedPackages(ROOT_DIRECTORY),
    ({ integrity }) => integrity,
  );
  if (untestedPackages.length === 0) return;
  const paths = untestedPackages.map(({ path }) => path);
  throw new CommandError(`The repository's lockfile lacks the version of:\n${paths.join('\n')}`);
}

/** The example settings, with every host on loopback. `getRoute` contacts none of them. */
async function writeConfiguration(directory: string): Promise<void> {
  const example = await readFile(join(FUNCTIONS_DIRECTORY, '.env.example'), 'utf8');
  const secrets = SECRET_NAMES.map((name) => `${name}=${randomUUID()}`);
  await writeFile(
    join(directory, '.env.local'),
    example.replace(/\w+\.example\.com/g, LOOPBACK_HOST),
  );
  await writeFile(join(directory, '.secret.local'), secrets.join('\n'));
}

async function assertRouteServed(addresses: BackendAddresses): Promise<void> {
  const client = createNodeClient(addresses);
  try {
    connectAdmin(addresses);
    await createVerifiedUser({ uid: UID, email: getSeedEmail(UID), password: TEST_PASSWORD });
    await signInSeedOwner(client, UID);
    const { distanceM, turns } = await callFunction(client, getRouteContract, {
      origin: DEMO_POSITION,
      destination: movePoint(DEMO_POSITION, STRAIGHT_DISTANCE_M, 0),
    });
    assert(
      turns.some(({ streetName }) => streetName !== null),
      'The route names no street',
    );
    console.log(`getRoute returned ${Math.round(distanceM)} m with ${turns.length} turns`);
  } finally {
    await deleteApp(client.auth.app);
  }
}

// A failed run keeps its directory, which holds the emulator log.
runCommand(async () => {
  const runDirectory = await mkdtemp(join(tmpdir(), 'crosspaws-package-'));
  const directory = join(runDirectory, 'functions');
  console.log(`Installing apps/functions/dist in ${directory}`);
  await cp(FUNCTIONS_OUTPUT_DIRECTORY, directory, { recursive: true });
  await assertTestedVersionsLocked(directory);
  runPackageNpm(directory, ['ci']);
  await writeConfiguration(directory);

  const addresses = await createIsolatedAddresses();
  setBackendEnvironment(addresses);
  const emulators = await startEmulators(
    {
      addresses,
      runDirectory,
      rulesPath: RULES_PATH,
      withAuth: true,
      functionsDirectory: directory,
    },
    console.log,
  );
  try {
    await assertRouteServed(addresses);
  } finally {
    await emulators.stop();
  }
  await rm(runDirectory, { recursive: true });
});
