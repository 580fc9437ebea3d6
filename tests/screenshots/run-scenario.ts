import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { englishResources } from '@crosspaws/mobile/lib/i18n/english-resources';
import { spanishResources } from '@crosspaws/mobile/lib/i18n/spanish-resources';
import { createInstance } from 'i18next';
import type { Browser, Page } from 'playwright-core';
import { parseBackendAddresses } from '../../dev/backend/addresses';
import { ROOT_DIRECTORY } from '../../scripts/paths';
import { closePreview, openPreview } from '../support/browser/preview-page';
import { saveScreenshot } from '../support/browser/save-screenshot';
import type { Scenario } from './scenario';
import type { Variant } from './variants';

const MAX_LOGGED_MESSAGE_LENGTH = 400;

export interface ScenarioRun {
  feature: string;
  scenario: Scenario;
  variant: Variant;
}

/** React logs an error that a boundary caught to the console only. */
async function logConsoleErrors(page: Page): Promise<void> {
  const errors = (await page.consoleMessages()).filter((message) => message.type() === 'error');
  for (const text of new Set(errors.map((message) => message.text()))) {
    console.warn(`  console.error: ${text.slice(0, MAX_LOGGED_MESSAGE_LENGTH)}`);
  }
}

/** A failing scenario leaves a screenshot of the page as it was at the failure. */
export async function runScenario(
  browser: Browser,
  url: string,
  { feature, scenario, variant }: ScenarioRun,
): Promise<void> {
  function getScreenshotPath(name: string): string {
    return join(ROOT_DIRECTORY, 'screenshots', variant.name, `${feature}-${name}.png`);
  }

  const failurePath = getScreenshotPath(`${scenario.name}-failure`);
  await rm(failurePath, { force: true });
  const t = await createInstance().init({
    lng: variant.language,
    defaultNS: 'common',
    resources: { en: englishResources, es: spanishResources },
    interpolation: { escapeValue: false },
  });
  const page = await openPreview(browser, { ...variant, ...scenario, url });
  try {
    await scenario.run({
      page,
      addresses: parseBackendAddresses(new URL(url).searchParams.get('backend')),
      t,
      captureScreen: (name) => saveScreenshot(page, getScreenshotPath(name)),
    });
  } catch (error) {
    await page.screenshot({ path: failurePath });
    throw error;
  } finally {
    await logConsoleErrors(page);
    await closePreview(page);
  }
}
