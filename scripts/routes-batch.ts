import { CallableError } from '@crosspaws/domain/core/errors';
import { pointSchema } from '@crosspaws/domain/geo/point';
import { importRegion } from '@crosspaws/routing/compile-regions';
import type { Region } from '@crosspaws/routing/region/region';
import { planRoute } from '@crosspaws/routing/router/plan-route';
import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { CommandError, runCommand } from './run-command';

const USAGE = 'Usage: npm run -s routes:batch -- <extract.osm.pbf> <pairs.json>';

const pairSchema = z.object({ origin: pointSchema, destination: pointSchema });

type Pair = z.infer<typeof pairSchema>;

function assertFileExists(path: string): void {
  const isFile = statSync(path, { throwIfNoEntry: false })?.isFile();
  if (!isFile) throw new CommandError(`${path} does not exist or is not a file`);
}

async function readPairs(path: string): Promise<Pair[]> {
  // Unlike `readFile`, `TextDecoder` drops a byte order mark, which `JSON.parse` rejects.
  const text = new TextDecoder().decode(await readFile(path));
  try {
    return z.array(pairSchema).parse(JSON.parse(text));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new CommandError(`${path} is not a JSON array of {origin, destination}:\n${reason}`, {
      cause,
    });
  }
}

function measureRoute(region: Region, pair: Pair, pairIndex: number) {
  try {
    const { distanceM, durationS } = planRoute(region, {
      ...pair,
      parkId: null,
      avoidedPoints: [],
    });
    return { distanceM, durationS };
  } catch (error) {
    if (!(error instanceof CallableError)) throw error;
    console.error(`${error.code} at index ${pairIndex}: ${JSON.stringify(pair)}`);
    return null;
  }
}

runCommand(async () => {
  const paths = process.argv.slice(2);
  const [extractPath, pairsPath] = paths;
  if (paths.length !== 2 || pairsPath.endsWith('.pbf')) throw new CommandError(USAGE);
  for (const path of paths) assertFileExists(path);
  const pairs = await readPairs(pairsPath);
  const region = await importRegion(extractPath);
  console.log(JSON.stringify(pairs.map((pair, index) => measureRoute(region, pair, index))));
});
