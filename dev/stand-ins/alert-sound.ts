import type { AlertSound } from '../../src/core/interfaces/alert-sound.interface';

const TONE_DURATION_S = 0.3;

export function createBrowserAlertSound(): AlertSound {
  let context: AudioContext | undefined;
  return {
    playAlert() {
      context ??= new AudioContext();
      const endTime = context.currentTime + TONE_DURATION_S;
      const oscillator = new OscillatorNode(context, { frequency: 880 });
      const volume = new GainNode(context);
      volume.gain
        .setValueAtTime(0.15, context.currentTime)
        .exponentialRampToValueAtTime(0.001, endTime);
      oscillator.connect(volume).connect(context.destination);
      oscillator.start();
      oscillator.stop(endTime);
    },
  };
}
