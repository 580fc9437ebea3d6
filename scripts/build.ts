import { readdir, readFile, rm, stat } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { compileRegions } from '@crosspaws/routing/compile-regions';
import { build } from 'esbuild';
import { z } from 'zod';
import {
  getFunctionsBuildOptions,
  writeFunctionsLockfile,
  writeFunctionsManifest,
} from './build-functions';
import { assertHermesBundleSize, assertProductionSources } from './bundle-checks';
import { runExpoExport } from './expo-cli';
import { EXTRACTS_DIRECTORY, FUNCTIONS_OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { CommandError, runCommand } from './run-command';

const MOBILE_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile');
const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MB = 1_000_000;

const sourceMapSchema = z.object({ sources: z.array(z.string()).min(1) });

function printBundleSize(path: string, sizeBytes: number): void {
  console.log(`${relative(ROOT_DIRECTORY, path)}: ${(sizeBytes / BYTES_PER_MB).toFixed(2)} MB`);
}

async function buildFunctions(): Promise<void> {
  await rm(FUNCTIONS_OUTPUT_DIRECTORY, { recursive: true, force: true });
  await writeFunctionsManifest(FUNCTIONS_OUTPUT_DIRECTORY);
  await writeFunctionsLockfile(FUNCTIONS_OUTPUT_DIRECTORY);
  await compileRegions(EXTRACTS_DIRECTORY, join(FUNCTIONS_OUTPUT_DIRECTORY, 'regions'));
  const options = getFunctionsBuildOptions(
    'apps/functions/src/index.ts',
    FUNCTIONS_OUTPUT_DIRECTORY,
  );
  const { metafile } = await build({ ...options, metafile: true });
  assertProductionSources('The functions bundle', Object.keys(metafile.inputs));
  printBundleSize(options.outfile, (await stat(options.outfile)).size);
}

async function checkHermesBundle(platform: string): Promise<void> {
  const directory = join(MOBILE_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = (await readdir(directory)).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new CommandError(`${directory} contains no Hermes bundle`);

  const bundlePath = join(directory, fileName);
  const { size } = await stat(bundlePath);
  const sourceMap = sourceMapSchema.parse(JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')));
  assertProductionSources(`The ${platform} bundle`, sourceMap.sources);
  assertHermesBundleSize(`The ${platform} bundle`, size);
  printBundleSize(bundlePath, size);
}

async function buildMobile(): Promise<void> {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  console.log('Exporting the iOS and Android bundles…');
  await runExpoExport(['--source-maps', ...platformArgs], { cwd: MOBILE_DIRECTORY });
  for (const platform of PLATFORMS) await checkHermesBundle(platform);
}

runCommand(async () => {
  const target = process.argv.at(2);
  if (target !== undefined && target !== 'functions' && target !== 'mobile') {
    throw new CommandError('Usage: npm run build [-- functions|mobile]');
  }
  if (target !== 'mobile') await buildFunctions();
  if (target !== 'functions') await buildMobile();
});
