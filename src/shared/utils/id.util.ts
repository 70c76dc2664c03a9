import { v4 } from 'uuid';

/** Records get their id on the phone, so they can be created offline and uploaded idempotently. */
export function createId(): string {
  return v4();
}
