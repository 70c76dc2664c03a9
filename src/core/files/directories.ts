export function getAccountDirectory(accountId: string): string {
  return `accounts/${accountId}`;
}

/** Holds one directory per trip, named by the trip's id. */
export function getVideoDirectory(accountDirectory: string): string {
  return `${accountDirectory}/video`;
}

export function getTripDirectory(
  accountDirectory: string,
  tripId: string,
): string {
  return `${getVideoDirectory(accountDirectory)}/${tripId}`;
}
