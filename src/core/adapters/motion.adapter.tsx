import { type ComponentType, type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';
import { SensorType, useAnimatedSensor } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type {
  MotionSample,
  MotionSensors,
  Vector3,
} from '../interfaces/motion.interface';
import { createObservable } from '../state/observable';
import { useObservable } from '../state/use-observable.hook';

type SampleListener = (samples: MotionSample[]) => void;

const IS_ANDROID = Platform.OS === 'android';
const BATCH_SIZE = 10;
const LISTENER_ID = 1;
const SENSOR_CONFIG = {
  // On Android, Reanimated drops each event that arrives early, which can halve the rate.
  interval: IS_ANDROID ? 10 : 20,
  adjustToInterfaceOrientation: false,
};

/** A sensor that is missing or has not reported yet reads all zeros. */
function hasReading({ x, y, z }: Vector3): boolean {
  'worklet';
  return x !== 0 || y !== 0 || z !== 0;
}

function SensorReader({ onSamples }: { onSamples: SampleListener }): null {
  const accelerometer = useAnimatedSensor(
    SensorType.ACCELEROMETER,
    SENSOR_CONFIG,
  ).sensor;
  const gravitySensor = useAnimatedSensor(
    SensorType.GRAVITY,
    SENSOR_CONFIG,
  ).sensor;
  const gyroscope = useAnimatedSensor(
    SensorType.GYROSCOPE,
    SENSOR_CONFIG,
  ).sensor;

  useEffect(() => {
    // useAnimatedReaction runs once a frame and would miss samples.
    scheduleOnUI(() => {
      'worklet';
      let batch: MotionSample[] = [];
      accelerometer.addListener(LISTENER_ID, ({ x, y, z }) => {
        // ACCELEROMETER excludes gravity on Android and includes it on iOS.
        const gravity = IS_ANDROID ? gravitySensor.value : { x: 0, y: 0, z: 0 };
        if (IS_ANDROID && !hasReading(gravity)) {
          return;
        }
        const rotation = gyroscope.value;
        batch.push({
          timestampMs: Date.now(),
          acceleration: {
            x: x + gravity.x,
            y: y + gravity.y,
            z: z + gravity.z,
          },
          rotationRate: hasReading(rotation)
            ? { x: rotation.x, y: rotation.y, z: rotation.z }
            : null,
        });
        if (batch.length === BATCH_SIZE) {
          scheduleOnRN(onSamples, batch);
          batch = [];
        }
      });
    });
    return () =>
      scheduleOnUI(() => {
        'worklet';
        accelerometer.removeListener(LISTENER_ID);
      });
  }, [accelerometer, gravitySensor, gyroscope, onSamples]);

  return null;
}

/** Reanimated exposes sensors only as a hook, so a host component runs them while sampling is on. */
export function createMotionSensors(): {
  motion: MotionSensors;
  MotionSensorHost: ComponentType;
} {
  const listener = createObservable<SampleListener | null>(null);

  function MotionSensorHost(): ReactElement | null {
    const onSamples = useObservable(listener);
    return onSamples && <SensorReader onSamples={onSamples} />;
  }

  return {
    MotionSensorHost,
    motion: {
      startSampling(onSamples) {
        listener.setValue(onSamples);
        return () => listener.setValue(null);
      },
    },
  };
}
