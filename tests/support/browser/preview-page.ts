import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { Point } from '@crosspaws/domain/geo/point';
import type { RouteParams } from '@crosspaws/mobile/navigation/route-params';
import type { Browser, Page } from 'playwright-core';
import type { SimulatorSettings } from '../../../dev/app/location/simulator-store';
import { TEST_PASSWORD } from '../../../dev/seed/logins';

const ACTION_TIMEOUT_MS = 45 * SECOND_MS;
/** Metro bundles on the first request. */
const NAVIGATION_TIMEOUT_MS = 240 * SECOND_MS;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const MAX_BUNDLE_ERROR_LENGTH = 800;
const METRO_SOCKET_PATTERN = /\/(hot|message)\b/;

export interface PreviewOptions {
  url: string;
  /** An onboarded account to sign in. Without one, the preview starts signed out. */
  email?: string;
  /** Defaults to the password of the seeded owners. */
  password?: string;
  colorScheme?: 'light' | 'dark';
  locale?: string;
  width?: number;
  position?: Point;
  simulator?: Partial<SimulatorSettings>;
}

/** Runs in the page. The app then has the whole viewport, as on a phone. */
function hideDemoBar(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule('.demo-bar { display: none; }');
  document.adoptedStyleSheets.push(styleSheet);
}

async function createPhonePage(browser: Browser, options: PreviewOptions): Promise<Page> {
  const { colorScheme = 'light', locale = 'en-US', width = PHONE_VIEWPORT.width } = options;
  const context = await browser.newContext({
    viewport: { ...PHONE_VIEWPORT, width },
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    colorScheme,
    locale,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // A handler that never connects to Metro keeps a saved source file from reloading the page.
  await context.routeWebSocket(METRO_SOCKET_PATTERN, () => {});

  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.addInitScript(hideDemoBar);
  return page;
}

async function assertBundleLoaded(page: Page): Promise<void> {
  const requests = await page.requests();
  const response = await requests
    .find((request) => request.resourceType() === 'script')
    ?.response();
  if (!response || response.ok()) return;
  // Chromium discards the body of a failed script, which holds Metro's error.
  const body = await (await page.request.get(response.url())).text();
  throw new Error(`The bundle failed to load: ${body.slice(0, MAX_BUNDLE_ERROR_LENGTH)}`);
}

async function assertNoPageErrors(page: Page): Promise<void> {
  const errors = await page.pageErrors();
  if (errors.length === 0) return;
  throw new Error(`Uncaught errors in the page:\n${errors.map((error) => error.stack).join('\n')}`);
}

async function signIn(page: Page, email: string, password = TEST_PASSWORD): Promise<void> {
  await page.evaluate((credentials) => previewControls.signIn(credentials), { email, password });
  await page.waitForFunction(() => previewControls.isNavigationReady());
}

/** Opens the preview as a new phone, with its own storage. Close it with `closePreview`. */
export async function openPreview(browser: Browser, options: PreviewOptions): Promise<Page> {
  const page = await createPhonePage(browser, options);
  try {
    await page.goto(options.url);
    await assertBundleLoaded(page);
    await assertNoPageErrors(page);
    if (options.position) await setWalkerPosition(page, options.position);
    if (options.simulator) await configureSimulator(page, options.simulator);
    if (options.email) await signIn(page, options.email, options.password);
    return page;
  } catch (error) {
    await closePreview(page);
    throw error;
  }
}

/** Throws when the page had an uncaught error or an unhandled rejection. */
export async function closePreview(page: Page): Promise<void> {
  try {
    await assertNoPageErrors(page);
    // The emulator would keep running a closed page's queries after every write.
    await page.evaluate(() => previewControls.closeListeners());
  } finally {
    await page.context().close();
  }
}

/** A tab opens as `openScreen(page, 'Tabs', { screen: 'Events' })`. */
export async function openScreen<Name extends keyof RouteParams>(
  page: Page,
  routeName: Name,
  params?: RouteParams[Name],
): Promise<void> {
  await page.waitForFunction(() => previewControls.isNavigationReady());
  const route: { name: string; params?: object } = { name: routeName, params };
  await page.evaluate((value) => previewControls.openScreen(value.name, value.params), route);
}

/** Cuts or restores the page's network, and waits until the app has detected it. */
export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.context().setOffline(!isOnline);
  await page.waitForFunction((expected) => previewControls.isOnline() === expected, isOnline);
}

export function configureSimulator(
  page: Page,
  settings: Partial<SimulatorSettings>,
): Promise<void> {
  return page.evaluate((value) => previewControls.configureSimulator(value), settings);
}

function setWalkerPosition(page: Page, position: Point): Promise<void> {
  return page.evaluate((value) => previewControls.setWalkerPosition(value), position);
}
