import type { ReactElement } from 'react';

import { useObservable } from '../../../core/state/use-observable.hook';
import { OverlayPill } from '../../../shared/components';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { useLiveServices } from '../live.context';
import { describeViewers } from '../utils/broadcast-description.util';

/** Who is watching, the data sent so far, or why the broadcast stopped. */
export function BroadcastStatus(): ReactElement | null {
  const state = useObservable(useLiveServices().broadcast.state);
  const { formatBytes } = useUnitFormatter();

  switch (state.status) {
    case 'off':
      return state.failureMessage === null ? null : (
        <OverlayPill
          role="alert"
          icon="cloud-offline"
          iconColor="danger"
          label={state.failureMessage}
        />
      );
    case 'starting':
      return <OverlayPill icon="radio-outline" label="Going live…" />;
    case 'reconnecting':
      return (
        <OverlayPill
          icon="cloud-offline"
          iconColor="warning"
          label="Live is reconnecting…"
        />
      );
    case 'live':
      return (
        <OverlayPill
          icon={state.viewerNames.length > 0 ? 'eye' : 'radio'}
          iconColor="danger"
          label={
            state.sentBytes > 0
              ? `${describeViewers(state)} · ${formatBytes(state.sentBytes)} sent`
              : describeViewers(state)
          }
        />
      );
  }
}
