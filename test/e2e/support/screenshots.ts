import type { Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const ANIMATION_DURATION_MS = 700;

/** In react-native-web, a component that is still mounting misses a change of colour scheme. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(resolve =>
      requestIdleCallback(resolve, { timeout: 2000 }),
    );
  });
}

/** Writes `pathPrefix`-390-light.png and so on: both phone sizes, light and dark. */
export async function saveScreenshots(
  page: Page,
  pathPrefix: string,
): Promise<void> {
  const initialViewport = page.viewportSize()!;

  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await waitUntilIdle(page);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `${pathPrefix}-${viewport.width}-${colorScheme}.png`,
      });
    }
  }
  await page.setViewportSize(initialViewport);
}
