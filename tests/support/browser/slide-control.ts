import type { Page } from 'playwright-core';
import { getButton } from './locators';

/** Drags the thumb of the `SlideToConfirm` named `name` to the end of its track. */
export async function slideControl(page: Page, name: string): Promise<void> {
  const box = await getButton(page, name).boundingBox();
  if (!box) throw new Error(`The control "${name}" is not visible`);
  const centerY = box.y + box.height / 2;
  await page.mouse.move(box.x + box.height / 2, centerY);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width, centerY, { steps: 5 });
  await page.mouse.up();
}
