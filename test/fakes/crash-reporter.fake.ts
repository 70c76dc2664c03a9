import type { CrashReporter } from '../../src/core/interfaces/crash-reporter.interface';

export interface FakeCrashReporter extends CrashReporter {
  errors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const errors: unknown[] = [];
  return { errors, reportError: error => errors.push(error) };
}
