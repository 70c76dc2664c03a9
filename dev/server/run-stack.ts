import path from 'node:path';

import concurrently, { type CloseEvent } from 'concurrently';

import { getLoopbackUrl, type Ports } from './ports';
import {
  createServerEnvironment,
  findPython,
  prepareDatabase,
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
} from './python';
import { isPortOpen, waitForUrl } from './sockets';

const DEFAULT_REDIS_PORT = 6379;

interface StackOptions {
  ports: Ports;
  /** The address on which the API and the relay listen. */
  host: string;
  /** The server's environment variables. */
  variables: Record<string, string> & {
    DATA_DIRECTORY: string;
    REDIS_URL: string;
  };
  /** Reloads on each change to the source. Otherwise the preview is built once. */
  shouldWatch: boolean;
  onReady(): Promise<void>;
}

async function assertPortsFree(ports: Ports): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortOpen(port)) {
      throw new Error(
        `Port ${port} (${name}) is in use. Set CLEARMILE_BASE_PORT to use other ports.`,
      );
    }
  }
}

async function listCeleryModules(
  redisUrl: string,
): Promise<Record<string, string>> {
  const { hostname, port, host } = new URL(redisUrl);
  if (!(await isPortOpen(Number(port || DEFAULT_REDIS_PORT), hostname))) {
    console.warn(
      `Redis is not reachable at ${host}: no mail is sent and no background job runs.`,
    );
    return {};
  }
  const celery = 'celery --quiet --app clearmile.worker';
  return {
    worker: `${celery} worker --pool solo --without-mingle --without-gossip --loglevel warning`,
    beat: `${celery} beat --loglevel warning`,
  };
}

/** Runs the server's processes and the preview until one fails or a signal stops them. */
export async function runStack({
  ports,
  host,
  variables,
  shouldWatch,
  onReady,
}: StackOptions): Promise<void> {
  await assertPortsFree(ports);
  const python = findPython();
  const env = createServerEnvironment({
    PATH: [path.dirname(python), process.env.PATH].join(path.delimiter),
    MAIL_PORT: String(ports.smtp),
    ...variables,
  });
  prepareDatabase(python, env);

  const gunicorn = `gunicorn --log-level warning --graceful-timeout 1 --no-control-socket ${shouldWatch ? '--reload' : ''}`;
  const pythonModules = {
    api: `${gunicorn} --bind ${host}:${ports.api} --threads 16 clearmile.wsgi:app`,
    relay: `${gunicorn} --bind ${host}:${ports.relay} --worker-class gevent "clearmile.live.relay.app:create_relay_app()"`,
    mail: `aiosmtpd --nosetuid --listen 127.0.0.1:${ports.smtp} --class mail_sink.MailSink`,
    ...(await listCeleryModules(variables.REDIS_URL)),
  };
  const { commands, result } = concurrently(
    [
      ...Object.entries(pythonModules).map(([name, moduleArguments]) => ({
        name,
        command: `exec python -m ${moduleArguments}`,
        cwd: SERVER_DIRECTORY,
        env,
      })),
      {
        name: 'preview',
        command: shouldWatch
          ? `exec vite --logLevel warn --port ${ports.preview}`
          : `vite build --logLevel error && exec vite preview --logLevel silent --port ${ports.preview}`,
        cwd: PROJECT_DIRECTORY,
        env: {
          PREVIEW_API_URL: getLoopbackUrl(ports.api),
          PREVIEW_RELAY_URL: getLoopbackUrl(ports.relay),
        },
      },
    ],
    {
      prefix: 'name',
      prefixColors: ['auto'],
      padPrefix: true,
      killOthersOn: ['failure'],
    },
  );

  const exit = new AbortController();
  const completion = result.catch(([firstExit]: CloseEvent[]) => {
    // A process that a signal stopped reports the signal's name, or 128 plus its number.
    const exitCode = Number(firstExit.exitCode);
    if (!firstExit.killed && exitCode > 0 && exitCode < 128) {
      throw new Error(
        `${firstExit.command.name} exited with code ${exitCode}. Its output is above.`,
      );
    }
  });
  completion.then(
    () => exit.abort(),
    error => exit.abort(error),
  );
  try {
    for (const port of [ports.api, ports.relay, ports.preview]) {
      await waitForUrl(`${getLoopbackUrl(port)}/health`, exit.signal);
    }
    await onReady();
  } catch (error) {
    commands.forEach(command => command.kill());
    await Promise.allSettled([completion]);
    throw error;
  }
  await completion;
}

export function exitWithMessage(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
