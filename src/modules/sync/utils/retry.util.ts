import type { ApiError } from '../../../core/api/api-error';

const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff. The jitter keeps phones from returning to a restarted server together. */
export function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    FIRST_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return Math.round(delayMs * (1 - Math.random() / 2));
}

/** Whether `error` would affect any request. A 500 or a local fault may be specific to one. */
export function isOutageError({
  isRetryable,
  status,
  code,
}: ApiError): boolean {
  return isRetryable && status !== 500 && code !== 'unexpected_error';
}
