import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { CommandError } from '../../scripts/run-command';
import { writeEmulatorConfig, type EmulatorConfig } from './emulator-config';
import { followFile } from './follow-file';
import type { Log } from './log';

const READY_PATTERN = /Running script:/;
/** What a function prints (`>`), and the CLI's own warnings and errors. */
const REPORTED_LINE_PATTERN = /^(>|⚠|⬢|Error)/;
const ROUTINE_LINE_PATTERN = /"severity":"DEBUG"|Your requested "node" version/;

/** A variable of the same name in the caller's environment takes precedence. */
const DEFAULT_ENVIRONMENT = {
  // The emulator starts a process for each concurrent invocation.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  // In seconds. The default of 10 is too short on a loaded machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '180',
  JAVA_TOOL_OPTIONS: '-XX:+UseSerialGC -XX:TieredStopAtLevel=1 -Xms64m -Xmx2g',
  // The CLI otherwise waits for the npm registry to list newer versions.
  npm_config_offline: 'true',
  NO_UPDATE_NOTIFIER: '1',
};

/**
 * `emulators:exec cat` shuts down cleanly when its standard input closes, which happens however
 * this process ends. The CLI is detached and logs to a file, because a repeated Ctrl-C or a broken
 * output pipe would make it exit without stopping Java.
 */
function spawnCli({ addresses, runDirectory }: EmulatorConfig, logPath: string) {
  const args = ['emulators:exec', 'cat', '--project', addresses.projectId];
  const logDescriptor = openSync(logPath, 'w');
  const cli = spawn('firebase', args, {
    cwd: runDirectory,
    env: {
      ...DEFAULT_ENVIRONMENT,
      ...process.env,
      NO_COLOR: '1',
      FORCE_COLOR: undefined,
      // Discovery through a file, because concurrent runs can pick the same discovery port.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: runDirectory,
    },
    stdio: ['pipe', logDescriptor, logDescriptor],
    detached: true,
  });
  closeSync(logDescriptor);
  return cli;
}

export async function startEmulators(config: EmulatorConfig, log: Log) {
  const logPath = join(config.runDirectory, 'emulators.log');
  await writeEmulatorConfig(config);
  const cli = spawnCli(config, logPath);
  const exitController = new AbortController();
  const exited = once(cli, 'exit').then(() => exitController.abort());

  let isReady = false;
  await new Promise<void>((resolve, reject) => {
    function handleLine(line: string): void {
      if (READY_PATTERN.test(line)) {
        isReady = true;
        resolve();
      }
      if (isReady && REPORTED_LINE_PATTERN.test(line) && !ROUTINE_LINE_PATTERN.test(line)) {
        log(`[emulators] ${line}`);
      }
    }
    followFile(logPath, exitController.signal, handleLine).then(
      () => reject(new CommandError(`The Firebase emulators did not start. See ${logPath}`)),
      reject,
    );
  });

  async function stopEmulators(): Promise<void> {
    isReady = false;
    cli.stdin?.end();
    await exited;
  }
  return { logPath, exited, stop: stopEmulators };
}
