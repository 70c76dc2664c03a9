import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { PHONE_CONTEXT_OPTIONS } from '../../test/e2e/support/environment';
import { createPhone } from '../../test/e2e/support/phone';
import { saveScreenshots } from '../../test/e2e/support/screenshots';
import { getChromiumOptions } from '../server/chromium';
import { getLoopbackUrl, getPorts } from '../server/ports';
import { exitWithMessage } from '../server/run-stack';
import testLogins from '../test-logins.json';

const USAGE =
  'Usage: take-screenshots.ts [--login driver|viewer|fleet] PATH_PREFIX [TEXT_TO_TAP...]';

async function takeScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { login: { type: 'string' } },
  });
  const [pathPrefix, ...texts] = positionals;
  const credentials = new Map(Object.entries(testLogins)).get(
    values.login ?? '',
  );
  if (!pathPrefix || (values.login && !credentials)) {
    throw new Error(USAGE);
  }

  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage({
      ...PHONE_CONTEXT_OPTIONS,
      baseURL: getLoopbackUrl(getPorts().preview),
    });
    page.on('pageerror', error => console.error(error));
    page.setDefaultNavigationTimeout(0);
    await createPhone(page).launchApp({
      credentials,
      settings: { replaySpeed: 1 },
    });
    for (const text of texts) {
      const tab = page.getByRole('tab', { name: text });
      await page.getByRole('button', { name: text }).or(tab).first().click();
    }
    await saveScreenshots(page, pathPrefix);
  } finally {
    await browser.close();
  }
}

takeScreenshots().catch(exitWithMessage);
