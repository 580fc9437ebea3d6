import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { CommandError, runCommand } from '../scripts/run-command';
import {
  DEV_ADDRESSES,
  getListenHost,
  LOOPBACK_HOST,
  type BackendAddresses,
} from './backend/addresses';
import { assertPortsFree, assertPrerequisites } from './backend/preflight';
import { startScheduledJobs } from './backend/scheduled-jobs';
import { startBackend, type Backend } from './backend/start-backend';
import { METRO_PORTS, startMetro } from './metro';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/logins';
import { seedBackend } from './seed/seed-backend';
import { startWalkers } from './walkers/walkers';

function findLanHost(): string {
  const interfaces = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanInterface = interfaces.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) throw new CommandError('This computer has no LAN address. Join a network.');
  return lanInterface.address;
}

function printSummary({ addresses: { host, ports }, logPath }: Backend): void {
  const metroHost = host === LOOPBACK_HOST ? 'localhost' : host;
  const logins = TEST_LOGINS.map(({ email, description }) => `  ${email.padEnd(20)}${description}`);
  console.log(`
Crosspaws is running. Press Ctrl-C to stop.

  Browser preview     http://${metroHost}:${METRO_PORTS.browser}
  Development build   http://${metroHost}:${METRO_PORTS.phone}
  Emulators           ${host}: Auth ${ports.auth}, Firestore ${ports.firestore}, Functions ${ports.functions}
  Emulator log        ${logPath}

Test logins, with the password "${TEST_PASSWORD}":

${logins.join('\n')}

Sign-in codes and pushes are printed here.
`);
}

/** The handlers stay installed, because npm forwards the Ctrl-C that the terminal already sent. */
function waitForStopSignal(): Promise<undefined> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve(undefined));
    }
  });
}

async function rejectOnEmulatorExit({ exited, logPath }: Backend): Promise<never> {
  await exited;
  throw new CommandError(`The Firebase emulators exited. See ${logPath}`);
}

async function startSeededBackend(addresses: BackendAddresses): Promise<Backend> {
  console.log('Starting the Firebase emulators…');
  const backend = await startBackend({
    addresses,
    withBasemap: true,
    watchSources: true,
    log: console.log,
  });
  console.log('Seeding…');
  // The app is still usable when the seed of one feature fails.
  await seedBackend(addresses).catch(console.error);
  return backend;
}

runCommand(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' }, host: { type: 'string' } } });
  const host = values.host ?? (values.lan ? findLanHost() : LOOPBACK_HOST);
  const addresses = { ...DEV_ADDRESSES, host };
  await assertPrerequisites();
  await assertPortsFree(getListenHost(addresses), { ...addresses.ports, ...METRO_PORTS });

  const stopSignal = waitForStopSignal();
  const stopBrowserMetro = startMetro('browser', addresses);
  const stopPhoneMetro = startMetro('phone', addresses);
  const backend = await Promise.race([startSeededBackend(addresses), stopSignal]);
  // The child processes that have already started exit with this process.
  if (!backend) process.exit();
  const stopScheduledJobs = startScheduledJobs(addresses, console.log);
  const stopWalkers = startWalkers(backend);
  printSummary(backend);

  await Promise.race([stopSignal, rejectOnEmulatorExit(backend)]);
  console.log('\nStopping…');
  stopScheduledJobs();
  await stopWalkers();
  await Promise.all([stopBrowserMetro(), stopPhoneMetro(), backend.stop()]);
  process.exit();
});
