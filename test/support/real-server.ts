import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { getLoopbackUrl } from '../../dev/server/ports';
import {
  createServerEnvironment,
  findPython,
  prepareDatabase,
  SERVER_DIRECTORY,
} from '../../dev/server/python';
import { findFreePort, waitForUrl } from '../../dev/server/sockets';
import type { BuildConfig } from '../../src/core/interfaces/build-config.interface';

export interface RealServer {
  /** Pass it to `createFakeAdapters`. */
  config: BuildConfig;
  dataDirectory: string;
  /** Resolves to the function that returns the database to its current content. */
  backUpDatabase(): Promise<() => Promise<void>>;
  /** Kills the process without warning, and starts another on the same port and data. */
  restartServer(): Promise<void>;
  stopServer(): Promise<void>;
}

/** Resolves to the function that kills the process. */
async function startApiProcess(
  python: string,
  port: number,
  env: NodeJS.ProcessEnv,
): Promise<() => Promise<void>> {
  const child = spawn(
    python,
    ['-m', 'flask', 'run', '--no-reload', '--port', String(port)],
    {
      cwd: SERVER_DIRECTORY,
      env,
      stdio: process.env.SHOW_SERVER_LOG ? 'inherit' : 'ignore',
    },
  );
  const startup = new AbortController();
  const exit = once(child, 'exit').then(([exitCode]) =>
    startup.abort(
      new Error(
        `The API exited with code ${exitCode}. SHOW_SERVER_LOG=1 prints its output.`,
      ),
    ),
  );
  async function killProcess(): Promise<void> {
    child.kill('SIGKILL');
    await exit;
  }

  await waitForUrl(`${getLoopbackUrl(port)}/health`, startup.signal).catch(
    async error => {
      await killProcess();
      throw error;
    },
  );
  return killProcess;
}

/** Starts the API on a free port, with a temporary database, no rate limits and no worker. */
export async function startRealServer(
  variables: Record<string, string> = {},
): Promise<RealServer> {
  const python = findPython();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'clearmile-'));
  const env = createServerEnvironment({
    DATA_DIRECTORY: dataDirectory,
    RATELIMIT_ENABLED: 'false',
    CELERY_BROKER_URL: 'memory://',
    ...variables,
  });
  prepareDatabase(python, env);
  const port = await findFreePort();
  const apiUrl = getLoopbackUrl(port);
  let killProcess = await startApiProcess(python, port, env);

  async function copyDatabase(
    sourceName: string,
    targetName: string,
  ): Promise<void> {
    const script = `from sqlite3 import connect; connect('${sourceName}').backup(connect('${targetName}'))`;
    await promisify(execFile)(python, ['-c', script], { cwd: dataDirectory });
  }

  return {
    config: { apiUrl, relayUrl: apiUrl, appVersion: '1.0.0' },
    dataDirectory,
    async backUpDatabase() {
      await copyDatabase('clearmile.sqlite3', 'backup.sqlite3');
      return () => copyDatabase('backup.sqlite3', 'clearmile.sqlite3');
    },
    async restartServer() {
      await killProcess();
      killProcess = await startApiProcess(python, port, env);
    },
    async stopServer() {
      await killProcess();
      await rm(dataDirectory, { recursive: true });
    },
  };
}
