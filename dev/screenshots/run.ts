import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { runCommand } from '../../scripts/run-command';
import { listModuleNames, selectNames } from '../../scripts/select-names';
import { launchBrowser } from '../../tests/support/browser/launch-browser';
import { startPreview } from '../../tests/support/browser/preview-server';
import { startBackend } from '../backend/start-backend';
import { seedBackend } from '../seed/seed-backend';
import { startWalkers } from '../walkers/walkers';
import { runScenario } from './run-scenario';
import type { Scenario } from './scenario';
import { VARIANTS, type Variant } from './variants';

const SCENARIOS_DIRECTORY = join(__dirname, 'scenarios');

interface Selection {
  features: string[];
  variants: Variant[];
}

function getSelection(features: string[], variantNames: string[]): Selection {
  const knownVariantNames = VARIANTS.map(({ name }) => name);
  const selectedVariantNames = selectNames('variant', variantNames, knownVariantNames);
  return {
    features: selectNames('feature', features, listModuleNames(SCENARIOS_DIRECTORY)),
    variants: VARIANTS.filter(({ name }) => selectedVariantNames.includes(name)),
  };
}

function reportFailure(label: string, error: unknown): void {
  console.error(`FAILED ${label}`, error);
  process.exitCode = 1;
}

async function captureFeature(browser: Browser, url: string, feature: string, variants: Variant[]) {
  const moduleUrl = pathToFileURL(join(SCENARIOS_DIRECTORY, `${feature}.ts`));
  const { scenarios }: { scenarios: Scenario[] } = await import(moduleUrl.href);
  for (const scenario of scenarios) {
    for (const variant of variants) {
      const label = `${feature}/${scenario.name} (${variant.name})`;
      await runScenario(browser, url, { feature, scenario, variant }).then(
        () => console.log(`ok ${label}`),
        (error: unknown) => reportFailure(label, error),
      );
    }
  }
}

async function captureSelection(url: string, { features, variants }: Selection): Promise<void> {
  const browser = await launchBrowser();
  for (const feature of features) {
    await captureFeature(browser, url, feature, variants).catch((error: unknown) =>
      reportFailure(feature, error),
    );
  }
  await browser.close();
}

async function captureWithOwnBackend(selection: Selection): Promise<void> {
  const backend = await startBackend({ withBasemap: true });
  await seedBackend(backend.addresses);
  const stopWalkers = startWalkers(backend);
  const preview = await startPreview(backend);
  try {
    await captureSelection(preview.url, selection);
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
  const selection = getSelection(positionals, values.variants?.split(',') ?? []);
  if (values.url) return captureSelection(values.url, selection);
  // Scenarios change data and leave offline listeners behind, so each variant gets a new backend.
  for (const variant of selection.variants) {
    await captureWithOwnBackend({ ...selection, variants: [variant] });
  }
});
