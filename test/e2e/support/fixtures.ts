import {
  type BrowserContext,
  type Page,
  test as baseTest,
} from '@playwright/test';

import { createPhone, type Phone } from './phone';

export const { expect } = baseTest;

interface Fixtures {
  /** Uncaught errors and console errors of every phone. A test fails if any remain at its end. */
  pageErrors: string[];
  phone: Phone;
  /** Returns another phone, with its own storage, in a new browser context. */
  addPhone(): Promise<Phone>;
}

function collectErrors(page: Page, errors: string[]): void {
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    // Chromium logs every 4xx response and every request made offline.
    if (
      message.type() === 'error' &&
      !message.text().startsWith('Failed to load resource')
    ) {
      errors.push(message.text());
    }
  });
}

export const test = baseTest.extend<Fixtures>({
  pageErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      collectErrors(page, errors);
      await provide(errors);
      expect(errors, 'page errors').toEqual([]);
    },
    { auto: true },
  ],
  phone: ({ page }, provide) => provide(createPhone(page)),
  async addPhone({ browser, pageErrors }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      collectErrors(page, pageErrors);
      return createPhone(page);
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
