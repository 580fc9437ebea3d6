import { execFileSync } from 'node:child_process';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { BuildOptions } from 'esbuild';
import functionsPackage from '../apps/functions/package.json';
import { ROOT_DIRECTORY } from './paths';

export const LOCKFILE_NAME = 'package-lock.json';

/** The Functions runtime must share these with the bundle, so they are installed, not bundled. */
const RUNTIME_DEPENDENCIES = {
  'firebase-admin': functionsPackage.dependencies['firebase-admin'],
  'firebase-functions': functionsPackage.dependencies['firebase-functions'],
};

export function getFunctionsBuildOptions(entryPoint: string, outputDirectory: string) {
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPoint],
    outfile: join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: Object.keys(RUNTIME_DEPENDENCIES),
    logLevel: 'silent',
  } satisfies BuildOptions;
}

/** Makes `outputDirectory` a package that installs without any workspace. */
export async function writeFunctionsManifest(outputDirectory: string): Promise<void> {
  const manifest = {
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: RUNTIME_DEPENDENCIES,
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}

/** Runs npm in the functions package at `directory`. */
export function runPackageNpm(directory: string, args: string[]): void {
  // `npm run` passes on the checkout's `engine-strict`, but `engines` names the deployed runtime.
  const flags = ['--no-engine-strict', '--no-audit', '--no-fund', '--loglevel=error'];
  execFileSync('npm', [...args, ...flags], { cwd: directory });
}

/**
 * Locks the manifest in `outputDirectory` to the versions that the tests ran with: npm prunes a
 * copy of the repository's lockfile, and resolves nothing anew.
 */
export async function writeFunctionsLockfile(outputDirectory: string): Promise<void> {
  await copyFile(join(ROOT_DIRECTORY, LOCKFILE_NAME), join(outputDirectory, LOCKFILE_NAME));
  runPackageNpm(outputDirectory, [
    'install',
    '--package-lock-only',
    '--offline',
    '--omit-lockfile-registry-resolved',
  ]);
}
