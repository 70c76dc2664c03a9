import type { Adapters } from '../../../core/interfaces/adapters.interface';
import type { BroadcastService } from '../interfaces/broadcast.interface';

/** Tells a driver who is in another app that the broadcast has stopped. */
export function notifyOfBackgroundFailures(
  broadcast: BroadcastService,
  { appLifecycle, crashReporter, notifications }: Adapters,
): void {
  broadcast.state.subscribe(({ failureMessage }) => {
    if (failureMessage !== null && !appLifecycle.isForeground.getValue()) {
      notifications
        .showNotification({
          id: 'live-failure',
          title: failureMessage,
          body: 'Your trip continues. Tap Go Live to share it again.',
        })
        .catch(crashReporter.reportError);
    }
  });
}
