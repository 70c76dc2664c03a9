import type { AlertSound } from '../../src/core/interfaces/alert-sound.interface';

export interface FakeAlertSound extends AlertSound {
  playCount: number;
}

export function createFakeAlertSound(): FakeAlertSound {
  const alertSound: FakeAlertSound = {
    playCount: 0,
    playAlert() {
      alertSound.playCount++;
    },
  };
  return alertSound;
}
