import type {
  MotionSample,
  MotionSensors,
} from '../../src/core/interfaces/motion.interface';

export interface FakeMotion extends MotionSensors {
  isSampling(): boolean;
  emitSamples(samples: MotionSample[]): void;
}

export function createFakeMotion(): FakeMotion {
  const listeners = new Set<(samples: MotionSample[]) => void>();

  return {
    isSampling: () => listeners.size > 0,
    emitSamples: samples => listeners.forEach(listener => listener(samples)),
    startSampling(onSamples) {
      listeners.add(onSamples);
      return () => {
        listeners.delete(onSamples);
      };
    },
  };
}
