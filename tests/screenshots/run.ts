import { parseArgs } from 'node:util';
import type { BackendAddresses } from '../../dev/backend/addresses';
import { createIsolatedAddresses } from '../../dev/backend/free-ports';
import { startBackend } from '../../dev/backend/start-backend';
import { seedBackend } from '../../dev/seed/seed-backend';
import { startWalkers } from '../../dev/walkers/walkers';
import { runCommand } from '../../scripts/run-command';
import { selectNames } from '../../scripts/select-names';
import { launchBrowser } from '../support/browser/launch-browser';
import { startPreview } from '../support/browser/preview-server';
import { runScenario } from './run-scenario';
import { selectScenarios, type FeatureScenario } from './select-scenarios';
import { VARIANTS, type Variant } from './variants';

async function captureScenarios(url: string, scenarios: FeatureScenario[], variant: Variant) {
  const browser = await launchBrowser();
  for (const { feature, scenario } of scenarios) {
    const label = `${feature}/${scenario.name} (${variant.name})`;
    try {
      await runScenario(browser, url, { feature, scenario, variant });
      console.log(`ok ${label}`);
    } catch (error) {
      console.error(`FAILED ${label}`, error);
      process.exitCode = 1;
    }
  }
  await browser.close();
}

async function runWithSeededBackend(addresses: BackendAddresses, task: () => Promise<void>) {
  const backend = await startBackend({ addresses, withBasemap: true });
  await seedBackend(addresses);
  const stopWalkers = startWalkers(backend);
  try {
    await task();
  } finally {
    await stopWalkers();
    await backend.stop();
  }
}

/** Scenarios change data and leave offline listeners behind, so each variant gets a new backend. */
async function captureWithOwnBackends(scenarios: FeatureScenario[], variants: Variant[]) {
  // `firebase-admin` keeps its first addresses for the life of the process.
  const addresses = await createIsolatedAddresses();
  const preview = await startPreview({ addresses });
  try {
    for (const variant of variants) {
      await runWithSeededBackend(addresses, () =>
        captureScenarios(preview.url, scenarios, variant),
      );
    }
  } finally {
    await preview.stop();
  }
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { url: { type: 'string' }, variants: { type: 'string' } },
    allowPositionals: true,
  });
  const scenarios = await selectScenarios(positionals);
  const variantNames = selectNames(
    'variant',
    values.variants?.split(',') ?? [],
    VARIANTS.map(({ name }) => name),
  );
  const variants = VARIANTS.filter(({ name }) => variantNames.includes(name));
  if (!values.url) return captureWithOwnBackends(scenarios, variants);
  for (const variant of variants) await captureScenarios(values.url, scenarios, variant);
});
