/** A run ends after this many requests have found the server unreachable or overloaded. */
export const MAX_OUTAGE_ERROR_COUNT = 3;
