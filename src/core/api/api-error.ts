import { isAxiosError } from 'axios';

import type { ApiSchemas } from './api-schemas';

export interface ApiError {
  /** Null when no response arrived. */
  status: number | null;
  code: string;
  /** Ready to show to the driver. */
  message: string;
  fieldErrors: ApiSchemas['Error']['fieldErrors'];
  /** Whether the same request can succeed later. */
  isRetryable: boolean;
}

// A 401 says nothing about the request's content: it succeeds after the next sign-in.
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

const NETWORK_MESSAGE =
  "Can't reach Clearmile. Check your connection and try again.";
const SERVER_MESSAGE =
  "Clearmile's server isn't available right now. Try again in a few minutes.";
const UNEXPECTED_MESSAGE = 'Something went wrong. Try again.';

function isErrorBody(body: unknown): body is ApiSchemas['Error'] {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    'message' in body
  );
}

/** `body` is the server's parsed JSON error, or anything that a proxy sent in its place. */
export function parseErrorResponse(status: number, body: unknown): ApiError {
  return {
    code: 'unexpected_response',
    message: status >= 500 ? SERVER_MESSAGE : UNEXPECTED_MESSAGE,
    fieldErrors: {},
    ...(isErrorBody(body) ? body : {}),
    status,
    isRetryable: status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status),
  };
}

export function toApiError(error: unknown): ApiError {
  if (isAxiosError(error) && error.response) {
    return parseErrorResponse(error.response.status, error.response.data);
  }
  const cause = isAxiosError(error)
    ? { code: 'network_error', message: NETWORK_MESSAGE }
    : { code: 'unexpected_error', message: UNEXPECTED_MESSAGE };
  return { ...cause, status: null, fieldErrors: {}, isRetryable: true };
}
