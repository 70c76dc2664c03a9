import type { Fix } from '../../src/core/interfaces/location.interface';
import type { FakeAdapters } from '../fakes/adapters.fake';

/** Advances the clock to each fix's timestamp and delivers the fix. */
export async function playFixes(
  { clock, location }: Pick<FakeAdapters, 'clock' | 'location'>,
  fixes: readonly Fix[],
): Promise<void> {
  for (const fix of fixes) {
    await clock.advanceTime(Math.max(0, fix.timestampMs - clock.getNowMs()));
    location.emitFix(fix);
  }
  await clock.advanceTime(0);
}
