import path from 'node:path';

import type { BrowserContextOptions } from '@playwright/test';

import { getLoopbackUrl, getPorts } from '../../../dev/server/ports';
import { PROJECT_DIRECTORY } from '../../../dev/server/python';

/** Above the ports of `npm run dev`, so both can run at once. */
export const E2E_PORTS = getPorts(getPorts().api + 5);
export const E2E_DATA_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  '.cache',
  `e2e-${E2E_PORTS.api}`,
);
export const API_URL = `${getLoopbackUrl(E2E_PORTS.preview)}/api`;

/** An English-speaking region with metric units. */
export const PHONE_CONTEXT_OPTIONS = {
  locale: 'en-IE',
  viewport: { width: 390, height: 844 },
} satisfies BrowserContextOptions;
