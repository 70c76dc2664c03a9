import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { getLoopbackUrl, getPorts } from '../server/ports';
import { SERVER_DIRECTORY } from '../server/python';
import { exitWithMessage, runStack } from '../server/run-stack';
import testLogins from '../test-logins.json';

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find(entry => entry?.family === 'IPv4' && !entry.internal)?.address;
}

/** A failure only warns: the app's code is imported here, and may be in the middle of a change. */
async function seedTestLogins(apiUrl: string): Promise<void> {
  console.info('Updating the sample trips…');
  try {
    const { seedServer } = await import('../sample-data/seed-server');
    await seedServer(apiUrl, 'driver');
    await seedServer(apiUrl, 'fleet');
  } catch (error) {
    console.warn(`The sample trips were not updated: ${error}`);
  }
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const ports = getPorts();
  const address = (values.lan && findLanAddress()) || '127.0.0.1';
  const emails = Object.values(testLogins).map(login => login.email);

  await runStack({
    ports,
    shouldWatch: true,
    host: values.lan ? '0.0.0.0' : '127.0.0.1',
    variables: {
      DATA_DIRECTORY: path.resolve(
        process.env.DATA_DIRECTORY ?? path.join(SERVER_DIRECTORY, 'instance'),
      ),
      REDIS_URL: process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0',
    },
    async onReady() {
      await seedTestLogins(getLoopbackUrl(ports.api));
      console.info(`
Clearmile is running. Press Ctrl-C to stop it.

  Preview  ${getLoopbackUrl(ports.preview)}
  API      http://${address}:${ports.api}
  Relay    http://${address}:${ports.relay}
  Logins   ${emails.join(', ')} (password: ${testLogins.driver.password})
`);
    },
  });
}

startDevelopment().catch(exitWithMessage);
