import type { FlatNamespace, TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { BackendAddresses } from '../../dev/backend/addresses';
import type { PreviewOptions } from '../support/browser/preview-page';

export interface ScenarioContext {
  page: Page;
  /** Of the backend that the page uses. */
  addresses: BackendAddresses;
  /** The app's own translations in the variant's language, by `namespace:key`. */
  t: TFunction<['common', ...FlatNamespace[]]>;
  /** Saves screenshots/<variant>/<feature>-<name>.png. */
  captureScreen: (name: string) => Promise<void>;
}

/** A file in scenarios/ exports these as `scenarios`. Each runs in a new page, once per variant. */
export interface Scenario extends Pick<PreviewOptions, 'email' | 'position' | 'simulator'> {
  name: string;
  run(context: ScenarioContext): Promise<void>;
}
