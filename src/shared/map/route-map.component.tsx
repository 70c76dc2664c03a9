import { type ReactElement, useEffect, useState } from 'react';

import { useAdapters } from '../../core/adapters.context';
import { useObservable } from '../../core/state/use-observable.hook';
import { useTheme } from '../theme';
import { GridMap, type GridMapProps } from './grid-map.component';

const TILE_LOAD_TIMEOUT_MS = 8_000;

/** Shows the provider's map, or a blank grid when it is missing, offline or does not load. */
export function RouteMap(props: GridMapProps): ReactElement {
  const { network } = useAdapters();
  const isOffline = useObservable(network.connectionType) === 'offline';
  return isOffline ? <GridMap {...props} /> : <OnlineMap {...props} />;
}

/** Mounts again after each reconnection, which gives the tiles a new timeout. */
function OnlineMap({ units, ...mapProps }: GridMapProps): ReactElement {
  const { TileMap } = useAdapters().views;
  const { colors, isDark } = useTheme();
  const [tileStatus, setTileStatus] = useState<'loading' | 'loaded' | 'failed'>(
    TileMap ? 'loading' : 'failed',
  );

  useEffect(() => {
    if (tileStatus !== 'loading') {
      return undefined;
    }
    const timer = setTimeout(
      () => setTileStatus('failed'),
      TILE_LOAD_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [tileStatus]);

  if (TileMap === null || tileStatus === 'failed') {
    return <GridMap {...mapProps} units={units} />;
  }
  return (
    <TileMap
      {...mapProps}
      routeColor={colors.primary}
      isDark={isDark}
      onLoaded={() => setTileStatus('loaded')}
    />
  );
}
