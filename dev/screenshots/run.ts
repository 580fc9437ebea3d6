import { parseArgs } from 'node:util';
import { runCommand } from '../../scripts/run-command';
import { selectNames } from '../../scripts/select-names';
import { launchBrowser } from '../../tests/support/browser/launch-browser';
import { startPreview } from '../../tests/support/browser/preview-server';
import { startBackend } from '../backend/start-backend';
import { seedBackend } from '../seed/seed-backend';
import { startWalkers } from '../walkers/walkers';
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

async function captureWithOwnBackend(scenarios: FeatureScenario[], variant: Variant) {
  const backend = await startBackend({ withBasemap: true });
  await seedBackend(backend.addresses);
  const stopWalkers = startWalkers(backend);
  const preview = await startPreview(backend);
  try {
    await captureScenarios(preview.url, scenarios, variant);
  } finally {
    await Promise.all([preview.stop(), stopWalkers()]);
    await backend.stop();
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
  for (const variant of VARIANTS.filter(({ name }) => variantNames.includes(name))) {
    if (values.url) await captureScenarios(values.url, scenarios, variant);
    // Scenarios change data and leave offline listeners behind, so each variant gets a new backend.
    else await captureWithOwnBackend(scenarios, variant);
  }
});
