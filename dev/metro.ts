import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { spawnExpo } from '../scripts/expo-cli';
import { ROOT_DIRECTORY } from '../scripts/paths';
import { LOOPBACK_HOST, type BackendAddresses } from './backend/addresses';

export const METRO_PORTS = { phone: 8081, browser: 8082 };

const ROUTINE_LINE_PREFIXES = [
  'Starting',
  'Waiting on',
  'Logs for your project',
  'Networking has been disabled',
  'Skipping',
  'React Compiler enabled',
  '› Stop',
  // Offline, Expo cannot fetch the schema that locates the manifest's icon. The app does not use it.
  'Warning: Unable to resolve manifest assets',
];

function isRoutineLine(line: string): boolean {
  return line.trim() === '' || ROUTINE_LINE_PREFIXES.some((prefix) => line.startsWith(prefix));
}

/** Starts Metro for `dev/<project>` and prints its output. Returns its stop function. */
export function startMetro(project: keyof typeof METRO_PORTS, addresses: BackendAddresses) {
  const hostFlag = addresses.host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const metro = spawnExpo(['start', hostFlag, '--port', String(METRO_PORTS[project])], {
    cwd: join(ROOT_DIRECTORY, 'dev', project),
    env: { EXPO_PUBLIC_DEV_BACKEND: JSON.stringify(addresses) },
  });
  for (const output of [metro.stdout, metro.stderr]) {
    createInterface(output).on('line', (line) => {
      if (!isRoutineLine(line)) console.log(`[${project}] ${line}`);
    });
  }
  const exited = once(metro, 'exit').then(([exitCode]) => {
    if (exitCode) console.error(`[${project}] Metro exited with status ${exitCode}.`);
  });

  return async function stopMetro(): Promise<void> {
    metro.kill();
    await exited;
  };
}
