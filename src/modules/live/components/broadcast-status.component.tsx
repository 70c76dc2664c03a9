import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useObservable } from '../../../core/state/use-observable.hook';
import { OverlayPill, Touchable } from '../../../shared/components';
import { SIZE } from '../../../shared/theme';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { useLiveServices } from '../live.context';
import { describeViewers } from '../utils/broadcast-description.util';
import { ViewersSheet } from './viewers-sheet.component';

const MIN_DISPLAYED_BYTES = 100_000;

function BroadcastPill({ onPress }: { onPress(): void }): ReactElement | null {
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
        <Touchable
          accessibilityHint="Opens your viewers"
          onPress={onPress}
          style={styles.target}
        >
          <OverlayPill
            accessible={false}
            icon={state.viewerNames.length > 0 ? 'eye' : 'radio'}
            trailingIcon="chevron-forward"
            iconColor="danger"
            label={
              state.sentBytes >= MIN_DISPLAYED_BYTES
                ? `${describeViewers(state)} · ${formatBytes(state.sentBytes)} sent`
                : describeViewers(state)
            }
          />
        </Touchable>
      );
  }
}

/** Who is watching, the data sent so far, or why the broadcast stopped. */
export function BroadcastStatus(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <BroadcastPill onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ViewersSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', minHeight: SIZE.drivingTouchTarget },
});
