import { showToast } from '../../../shared/components';
import type { WipeResult } from '../interfaces/session.interface';

export function showWipeResult({ isWipeComplete }: WipeResult): void {
  if (isWipeComplete) {
    showToast('Account deleted and erased from this phone');
  } else {
    showToast(
      'Account deleted. Reopen Clearmile to finish erasing it from this phone.',
      'error',
    );
  }
}
