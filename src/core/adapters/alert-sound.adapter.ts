import Sound from 'react-native-sound';

import type { AlertSound } from '../interfaces/alert-sound.interface';

/**
 * The tone mixes with other audio: on Android the library takes no audio focus by default, and on
 * iOS AppDelegate sets the audio session's `mixWithOthers` option.
 */
export function createAlertSound(): AlertSound {
  const sound = new Sound('driving_alert.wav', Sound.MAIN_BUNDLE);
  return {
    playAlert() {
      sound.play();
    },
  };
}
