import type { Page } from 'playwright-core';

/** Hides the demo overlays, and marks the safe areas with a clock and a home indicator. */
const SCREENSHOT_STYLE = `
  [aria-label^='Notification: '], [aria-label^='Demo mail: '] { display: none; }
  body::before {
    content: '9:41'; position: fixed; z-index: 10000; top: 16px; left: 36px;
    font: 600 16px Inter, system-ui, sans-serif;
  }
  body::after {
    content: ''; position: fixed; z-index: 10000; inset: auto 33% 8px; height: 5px;
    border-radius: 3px; background: currentColor;
  }`;

/** Runs in the page. */
function isRenderingComplete(): boolean {
  const busyMaps = [...document.querySelectorAll('.maplibregl-map[aria-busy="true"]')];
  const privatePhotos = [...document.querySelectorAll('[aria-busy="true"] > [data-expoimage]')];
  const loadingImages = [...document.images].filter((image) => !image.complete);
  const isAnyOnScreen = [...busyMaps, ...privatePhotos, ...loadingImages].some((element) => {
    const { top, right, bottom, left } = element.getBoundingClientRect();
    return bottom > 0 && right > 0 && top < window.innerHeight && left < window.innerWidth;
  });
  return !isAnyOnScreen && document.fonts.status === 'loaded';
}

/** Saves a PNG once the visible maps, images and fonts have been drawn. */
export async function saveScreenshot(page: Page, path: string): Promise<void> {
  // A map that has just changed reports that it is busy only in its next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.waitForFunction(isRenderingComplete);
  await page.screenshot({ path, style: SCREENSHOT_STYLE, animations: 'disabled' });
}
