import type { ScenarioContext } from './scenario';

/** Captures the screen once `text` is visible. */
export async function captureWithText(
  { page, captureScreen }: ScenarioContext,
  text: string,
  screenName: string,
): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(screenName);
}
