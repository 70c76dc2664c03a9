import Sound from 'react-native-sound';

import type { AlertSound } from '../interfaces/alert-sound.interface';
import type { CrashReporter } from '../interfaces/crash-reporter.interface';

/**
 * The tone mixes with other audio: on Android the library takes no audio focus by default, and on
 * iOS AppDelegate sets the audio session's `mixWithOthers` option.
 */
export function createAlertSound(crashReporter: CrashReporter): AlertSound {
  return {
    playAlert() {
      const sound = new Sound('driving_alert.wav', Sound.MAIN_BUNDLE, error => {
        if (error) {
          crashReporter.reportError(error);
        } else {
          // On iOS an unreleased sound plays again after each interruption and audio route change.
          sound.play(() => sound.release());
        }
      });
    },
  };
}
