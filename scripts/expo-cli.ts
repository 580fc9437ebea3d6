import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { text } from 'node:stream/consumers';
import { CommandError } from './run-command';

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // The root tsconfig.json covers every workspace; Expo would write one in each.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** On two cores, Metro's default is a single worker. */
const EXPORT_WORKER_COUNT = Math.min(availableParallelism(), 8);

interface ExpoOptions {
  cwd: string;
  env?: Record<string, string>;
}

/** Starts the Expo CLI with no account, network or terminal. It is killed when this process exits. */
export function spawnExpo(args: string[], { cwd, env }: ExpoOptions) {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...env },
  });
  process.once('exit', () => expo.kill());
  return expo;
}

/** Runs `expo export` to completion. Its output appears only in the error of a failure. */
export async function runExpoExport(args: string[], options: ExpoOptions): Promise<void> {
  const workerArgs = ['--max-workers', String(EXPORT_WORKER_COUNT)];
  const expo = spawnExpo(['export', ...workerArgs, ...args], options);
  const [stdout, stderr] = await Promise.all([
    text(expo.stdout),
    text(expo.stderr),
    once(expo, 'exit'),
  ]);
  if (expo.exitCode !== 0) throw new CommandError(`expo export failed:\n${stdout}${stderr}`);
}
