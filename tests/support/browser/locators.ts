import type { Locator, Page } from 'playwright-core';

export function getButton(parent: Page | Locator, name: string): Locator {
  return parent.getByRole('button', { name, exact: true });
}

/** Ignores the fields of the screens beneath the current one, which stay in the document. */
export function getField(parent: Page | Locator, label: string): Locator {
  return parent.getByLabel(label, { exact: true }).filter({ visible: true });
}
