import { chromium, type Browser } from 'playwright-core';
import which from 'which';
import { CommandError } from '../../../scripts/run-command';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const CHROMIUM_ARGUMENTS = [
  // When it is offline, Firestore's web transport probes an outside host.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  // The map needs WebGL on computers without a GPU too.
  '--enable-unsafe-swiftshader',
];

function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const path = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new CommandError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS });
}
