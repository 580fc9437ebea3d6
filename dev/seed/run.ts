import { CommandError, runCommand } from '../../scripts/run-command';
import { DEV_ADDRESSES, getDevServerUrl, parseBackendAddresses } from '../backend/addresses';
import { listFeatureSeeds, runFeatureSeed } from './feature-seeds';
import { createSeedContext } from './seed-context';

/** Asks the running backend, because `dev:lan` puts the LAN address in every media URL. */
async function fetchDevAddresses() {
  const response = await fetch(`${getDevServerUrl(DEV_ADDRESSES)}/addresses`).catch((cause) => {
    throw new CommandError('The dev backend is not running. Start it: npm run dev', { cause });
  });
  return parseBackendAddresses(await response.text());
}

runCommand(async () => {
  const feature = process.argv[2];
  const features = listFeatureSeeds();
  if (!features.includes(feature)) {
    throw new CommandError(`Usage: npm run seed -- <${features.join('|')}>`);
  }
  await runFeatureSeed(createSeedContext(await fetchDevAddresses()), feature);
  console.log(`Seeded ${feature}.`);
});
