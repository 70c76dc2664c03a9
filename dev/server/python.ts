import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

/** Returns the interpreter of the server's virtual environment. */
export function findPython(): string {
  const options = {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  } as const;
  try {
    const python = execFileSync(
      'poetry',
      ['env', 'info', '--executable'],
      options,
    ).trim();
    execFileSync(python, ['-c', 'import aiosmtpd, celery, gunicorn'], options);
    return python;
  } catch (cause) {
    throw new Error(
      "The server's packages are missing. Install Poetry, then run: poetry -C server install",
      { cause },
    );
  }
}

export function createServerEnvironment(
  variables: Record<string, string>,
): NodeJS.ProcessEnv {
  return {
    SECRET_KEY: 'clearmile-development-key-not-for-production',
    ...process.env,
    APP_ENV: 'development',
    MAIL_SERVER: '127.0.0.1',
    PYTHONPATH: [SERVER_DIRECTORY, __dirname].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
    ...variables,
  };
}

/** Applies the migrations and creates the test logins. */
export function prepareDatabase(python: string, env: NodeJS.ProcessEnv): void {
  execFileSync(python, ['-m', 'prepare_database'], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: 'pipe',
  });
}
