import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAdapters } from '../../../../core/adapters.context';
import {
  useObservable,
  useObservableSelector,
} from '../../../../core/state/use-observable.hook';
import type { ScreenProps } from '../../../../navigation/types';
import { useLiveDuration } from '../../hooks/use-live-duration.hook';
import { useViewerLinks } from '../../hooks/use-viewer-links.hook';
import type { WatchService } from '../../interfaces/watch.interface';
import { useLiveServices } from '../../live.context';

interface LiveWatchViewModel {
  watch: WatchService;
  title: string;
  subtitle: string | undefined;
  /** Set once there is no stream left to show. */
  finalStatus: 'ended' | 'access_removed' | null;
  frameOrientation: 'portrait' | 'landscape' | null;
  canEnterFullScreen: boolean;
  isFullScreen: boolean;
  setIsFullScreen(isFullScreen: boolean): void;
  isConnectionLost: boolean;
  /** Null unless the connection was lost while the driver may still be live. */
  retryConnection: (() => void) | null;
}

export function useLiveWatchViewModel({
  navigation,
  route,
}: ScreenProps<'LiveWatch'>): LiveWatchViewModel {
  const { appLifecycle, device } = useAdapters();
  const isForeground = useObservable(appLifecycle.isForeground);
  const [watch] = useState(useLiveServices().createWatch);
  const status = useObservableSelector(watch.state, state => state.status);
  const frameOrientation = useObservableSelector(
    watch.frame,
    frame => frame && (frame.height > frame.width ? 'portrait' : 'landscape'),
  );
  const isFinal = status === 'ended' || status === 'access_removed';
  const isConnectionLost = status === 'connection_lost';
  const isClosed = isFinal || isConnectionLost;

  // Polling after the stream has closed picks up the driver's next session.
  const link = useViewerLinks(isClosed).data?.shared.find(
    ({ id }) => id === route.params.linkId,
  );
  const [lastLiveLink, setLastLiveLink] = useState(link);
  if (link?.liveSession && link !== lastLiveLink) {
    setLastLiveLink(link);
  }
  const session = lastLiveLink?.liveSession;
  const sessionId = session?.id;
  const duration = useLiveDuration(session?.startedAt);
  const durationText = duration ? `live for ${duration}` : 'just went live';

  const [isFullScreenRequested, setIsFullScreen] = useState(false);
  const canEnterFullScreen = frameOrientation !== null && !isClosed;
  const isFullScreen = isFullScreenRequested && canEnterFullScreen;
  const screenOrientation = isFullScreen ? frameOrientation : 'portrait_up';
  usePreventRemove(isFullScreen, () => setIsFullScreen(false));

  useEffect(() => {
    navigation.setOptions({ orientation: screenOrientation });
  }, [navigation, screenOrientation]);

  // A viewer in the background leaves, so that the driver stops sending.
  useEffect(() => {
    if (sessionId && isForeground) {
      watch.startWatching(sessionId);
    }
    return watch.stopWatching;
  }, [watch, sessionId, isForeground]);

  useEffect(() => {
    device.setKeepAwake(!isClosed);
    return () => device.setKeepAwake(false);
  }, [device, isClosed]);

  const missingSessionStatus = session ? null : 'ended';
  return {
    watch,
    title: lastLiveLink?.driverName ?? 'Live',
    subtitle:
      session && !isClosed
        ? `${session.vehicleName} · ${durationText}`
        : session?.vehicleName,
    finalStatus: isFinal ? status : missingSessionStatus,
    frameOrientation,
    canEnterFullScreen,
    isFullScreen,
    setIsFullScreen,
    isConnectionLost,
    retryConnection:
      isConnectionLost && sessionId && link?.liveSession
        ? () => watch.startWatching(sessionId)
        : null,
  };
}
