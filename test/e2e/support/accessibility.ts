import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { kebabCase } from 'es-toolkit/string';

import type { Phone } from './phone';
import { saveScreenshots, waitUntilIdle } from './screenshots';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page: Page): Promise<string[]> {
  // The default mode opens a second page for each run, which only a page with frames needs.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`),
  );
}

/**
 * Waits for `expectedText`, then expects no WCAG A or AA violation in dark or light. Also saves
 * screenshots, prefixed with `name`, when SCREENSHOT_DIRECTORY is set.
 */
export async function auditScreen(
  { page }: Phone,
  name: string,
  expectedText: string | RegExp,
): Promise<void> {
  await expect(
    page.getByText(expectedText).filter({ visible: true }).last(),
  ).toBeVisible();
  for (const colorScheme of ['dark', 'light'] as const) {
    await waitUntilIdle(page);
    await page.emulateMedia({ colorScheme });
    await waitUntilIdle(page);
    expect
      .soft(await listViolations(page), `${name}, ${colorScheme}`)
      .toEqual([]);
  }
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (outputDirectory) {
    await saveScreenshots(page, path.join(outputDirectory, name));
  }
}

/** Opens the sheet titled `title` with the button `buttonName`, audits it and closes it. */
export async function auditSheet(
  phone: Phone,
  buttonName: string | RegExp,
  title: string,
): Promise<void> {
  const sheet = phone.page.getByRole('dialog', { name: title });
  const closeButton = sheet.getByRole('button', { name: 'Close' });
  await phone.pressButton(buttonName);
  // A trial click waits for the end of the opening animation.
  await closeButton.click({ trial: true });
  await auditScreen(phone, `sheet-${kebabCase(title)}`, title);
  await closeButton.click();
  await expect(sheet).toBeHidden();
}
