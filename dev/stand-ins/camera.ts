import { clamp } from 'es-toolkit/math';

import type { AppLifecycle } from '../../src/core/interfaces/app-lifecycle.interface';
import type { ReadonlyObservable } from '../../src/core/state/observable';
import {
  createFakeCamera,
  type FakeCamera,
} from '../../test/fakes/camera.fake';
import type { FakeFileSystem } from '../../test/fakes/file-system.fake';
import type { FakePermissions } from '../../test/fakes/permissions.fake';
import type { StartEncoding } from '../../test/fakes/segment-recorder.fake';
import type { PhoneSettings } from '../phone/phone-settings';
import type { Drive } from './drive';
import type { ReplayClock } from './replay-clock';
import { createSceneVideoWriter, encodeSceneFrame } from './scene-encoder';

const ENCODING_INTERVAL_MS = 250;
const LIVE_FRAME_INTERVAL_MS = 33;
/** Frames encoded per second of real time. A faster replay gives a lower frame rate. */
const ENCODING_BUDGET_FPS = 60;

interface CameraDependencies {
  appLifecycle: AppLifecycle;
  clock: ReplayClock;
  drive: Drive;
  fileSystem: FakeFileSystem;
  permissions: FakePermissions;
  settings: ReadonlyObservable<PhoneSettings>;
}

/** The fake camera's state machine, filming the road scene. */
export function createSceneCamera(
  dependencies: CameraDependencies,
): FakeCamera {
  const { clock, drive, settings } = dependencies;

  const startEncoding: StartEncoding = () => {
    const startMs = clock.getNowMs();
    let idleWriter = createSceneVideoWriter(positionMs =>
      drive.getPose(startMs + positionMs),
    );
    const stopInterval = clock.startNativeInterval(() => {
      idleWriter = idleWriter.then(async writer => {
        const framesPerSecond = clamp(
          ENCODING_BUDGET_FPS / clock.getSpeed(),
          0.5,
          15,
        );
        await writer.writeFrames(clock.getNowMs() - startMs, framesPerSecond);
        return writer;
      });
      return idleWriter;
    }, ENCODING_INTERVAL_MS);

    return (durationMs, sizeBytes) => {
      stopInterval();
      return clock.pauseDuring(
        idleWriter.then(writer => writer.finishVideo(durationMs, sizeBytes)),
      );
    };
  };

  const camera = createFakeCamera({
    ...dependencies,
    startEncoding,
    encodeFrame: request =>
      encodeSceneFrame(drive.getPose(clock.getNowMs()), request),
  });

  function applyCameraFault({ isCameraBroken }: PhoneSettings): void {
    camera.faults.openError = isCameraBroken
      ? new Error('Simulated camera error')
      : null;
    if (camera.faults.openError) {
      camera.interruptSession(camera.faults.openError);
    }
  }

  applyCameraFault(settings.getValue());
  settings.subscribe(applyCameraFault);
  setInterval(camera.emitFrame, LIVE_FRAME_INTERVAL_MS);
  return camera;
}
