import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../interfaces/crash-reporter.interface';

// Drizzle's errors end with the statement's parameters, which hold coordinates and notes.
const SQL_PARAMETERS_PATTERN = /\nparams: [^]*/;

function removeSqlParameters(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  for (const exception of event.exception?.values ?? []) {
    exception.value = exception.value?.replace(SQL_PARAMETERS_PATTERN, '');
  }
  return event;
}

/** Without `dsn`, Sentry stays uninitialised and drops every report. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs carry URLs and accessibility labels, which name the driver's places.
      maxBreadcrumbs: 0,
      enableNetworkBreadcrumbs: false,
      beforeSend: removeSqlParameters,
    });
  }
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
