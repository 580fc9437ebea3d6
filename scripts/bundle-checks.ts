import { CommandError } from './run-command';

const MAX_HERMES_BUNDLE_SIZE_BYTES = 8_000_000;

const DEV_SOURCE_PATTERNS = [
  /^(\/|(\.\.\/)*)(dev|tests)\//,
  /node_modules\/(@crosspaws\/dev-[^/]+|@maplibre|maplibre-gl|react-native-web)\//,
];

/** `sourcePaths` are the bundle's inputs, relative to the repository root. */
export function assertProductionSources(bundleName: string, sourcePaths: string[]): void {
  const devPaths = sourcePaths.filter((path) =>
    DEV_SOURCE_PATTERNS.some((pattern) => pattern.test(path)),
  );
  if (devPaths.length === 0) return;
  throw new CommandError(`${bundleName} contains development code:\n${devPaths.join('\n')}`);
}

export function assertHermesBundleSize(bundleName: string, sizeBytes: number): void {
  if (sizeBytes <= MAX_HERMES_BUNDLE_SIZE_BYTES) return;
  throw new CommandError(
    `${bundleName} is ${sizeBytes} bytes; the limit is ${MAX_HERMES_BUNDLE_SIZE_BYTES}`,
  );
}
