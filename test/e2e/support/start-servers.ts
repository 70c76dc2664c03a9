import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';

import { exitWithMessage, runStack } from '../../../dev/server/run-stack';
import { E2E_DATA_DIRECTORY, E2E_PORTS } from './environment';

function deleteDataDirectory(): void {
  rmSync(E2E_DATA_DIRECTORY, { recursive: true, force: true });
}

deleteDataDirectory();
process.on('exit', deleteDataDirectory);

runStack({
  ports: E2E_PORTS,
  host: '127.0.0.1',
  shouldWatch: false,
  variables: {
    DATA_DIRECTORY: E2E_DATA_DIRECTORY,
    RATELIMIT_ENABLED: 'false',
    REDIS_URL: process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/15',
    TASK_QUEUE_NAME: `e2e-${randomUUID()}`,
  },
  onReady: async () => console.info('The end-to-end servers are ready.'),
}).catch(exitWithMessage);
