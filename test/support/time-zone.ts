import { runInThisContext } from 'node:vm';

/** Runs the enclosing `describe` block with the device in `timeZone`. */
export function setTimeZoneForSuite(timeZone: string): void {
  // Jest gives tests a copy of `process.env`, and only the real one changes `Date`.
  const { env }: NodeJS.Process = runInThisContext('process');
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  beforeAll(() => {
    env.TZ = timeZone;
  });
  afterAll(() => {
    env.TZ = originalTimeZone;
  });
}
