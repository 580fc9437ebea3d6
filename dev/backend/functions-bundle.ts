import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { debounce } from 'es-toolkit';
import { build, context, formatMessagesSync, type OutputFile, type Plugin } from 'esbuild';
import { getFunctionsBuildOptions, writeFunctionsManifest } from '../../scripts/build-functions';
import type { Log } from './log';
import { REGIONS_DIRECTORY } from './paths';

const ENTRY_POINT = 'dev/functions/index.ts';
const REBUILD_DEBOUNCE_MS = 1000;

export async function bundleDevFunctions(outputDirectory: string): Promise<void> {
  await writeFunctionsManifest(outputDirectory);
  await cp(REGIONS_DIRECTORY, join(outputDirectory, 'regions'), { recursive: true });
  await build(getFunctionsBuildOptions(ENTRY_POINT, outputDirectory));
}

/** Every write restarts the emulator's workers, and none of them may load a partial file. */
function writeBundleIfChanged({ path, contents }: OutputFile): void {
  if (readFileSync(path).equals(contents)) return;
  writeFileSync(`${path}.tmp`, contents);
  renameSync(`${path}.tmp`, path);
}

/** Replaces esbuild's own writing, which deletes the last bundle when a rebuild fails. */
function createWritePlugin(log: Log): Plugin {
  const scheduleWrite = debounce(writeBundleIfChanged, REBUILD_DEBOUNCE_MS);
  return {
    name: 'write-successful-builds',
    setup(pluginBuild) {
      pluginBuild.onEnd(({ errors, outputFiles = [] }) => {
        if (errors.length > 0) {
          const details = formatMessagesSync(errors, { kind: 'error' }).join('').trim();
          log(`[functions] The rebuild failed; the previous bundle is still running.\n${details}`);
          return;
        }
        scheduleWrite(outputFiles[0]);
      });
      pluginBuild.onDispose(scheduleWrite.cancel);
    },
  };
}

/** Rebuilds the output of `bundleDevFunctions` on every change. Resolves to its stop function. */
export async function watchDevFunctions(outputDirectory: string, log: Log) {
  const buildContext = await context({
    ...getFunctionsBuildOptions(ENTRY_POINT, outputDirectory),
    write: false,
    plugins: [createWritePlugin(log)],
  });
  await buildContext.watch();
  return () => buildContext.dispose();
}
