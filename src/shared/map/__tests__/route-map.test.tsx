import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createFakeAdapters } from '../../../../test/fakes/adapters.fake';
import { createFakeView } from '../../../../test/fakes/views.fake';
import { fireLayout } from '../../../../test/support/fire-layout';
import { AdaptersProvider } from '../../../core/adapters.context';
import { createObservable } from '../../../core/state/observable';
import type { LatLng } from '../../utils/geo.util';
import { VehicleMarker } from '../map-markers.component';
import { RouteMap } from '../route-map.component';

const TILE_LOAD_TIMEOUT_MS = 8_000;
const ROUTE = [
  { lat: 53.35, lng: -6.26 },
  { lat: 53.36, lng: -6.25 },
];
const DISTANT_POSITION = { lat: 54, lng: -7 };

function renderMap({ hasProvider = false, isFollowed = false } = {}) {
  const adapters = createFakeAdapters();
  adapters.views.TileMap = hasProvider ? createFakeView('tile-map') : null;
  const position = createObservable<LatLng | null>(ROUTE[0]);
  render(
    <AdaptersProvider value={adapters}>
      <RouteMap
        route={ROUTE}
        markers={[]}
        vehicle={{ position, isFollowed, view: <VehicleMarker /> }}
        units="metric"
        accessibilityLabel="Route map"
      />
    </AdaptersProvider>,
    { wrapper: GestureHandlerRootView },
  );
  fireLayout({ width: 390, height: 200 });
  return { connectionType: adapters.network.connectionType, position };
}

function queryScaleBar() {
  fireLayout({ width: 390, height: 200 });
  return screen.queryByLabelText(/^Map scale/);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('choice of map', () => {
  it('draws the grid when the build has no map provider', () => {
    renderMap();

    expect(queryScaleBar()).toBeOnTheScreen();
  });

  it('keeps tiles that load in time', () => {
    renderMap({ hasProvider: true });

    fireEvent(screen.getByTestId('tile-map'), 'loaded');
    act(() => jest.advanceTimersByTime(TILE_LOAD_TIMEOUT_MS));

    expect(screen.getByTestId('tile-map')).toBeOnTheScreen();
  });

  it('draws the grid when the tiles time out', () => {
    renderMap({ hasProvider: true });

    act(() => jest.advanceTimersByTime(TILE_LOAD_TIMEOUT_MS));

    expect(queryScaleBar()).toBeOnTheScreen();
  });

  it('draws the grid while offline', () => {
    const { connectionType } = renderMap({ hasProvider: true });

    act(() => connectionType.setValue('offline'));

    expect(queryScaleBar()).toBeOnTheScreen();
  });

  it('tries tiles that timed out again after a reconnection', () => {
    const { connectionType } = renderMap({ hasProvider: true });
    act(() => jest.advanceTimersByTime(TILE_LOAD_TIMEOUT_MS));

    act(() => connectionType.setValue('offline'));
    act(() => connectionType.setValue('wifi'));

    expect(screen.getByTestId('tile-map')).toBeOnTheScreen();
  });
});

describe('grid', () => {
  it('zooms with its buttons and returns to the whole route', () => {
    renderMap();

    fireEvent.press(screen.getByLabelText('Zoom out'));
    expect(queryScaleBar()).toHaveAccessibleName('Map scale 1 km');

    fireEvent.press(screen.getByLabelText('Recentre map'));
    expect(queryScaleBar()).toHaveAccessibleName('Map scale 500 m');
  });

  it('stays on the route when the vehicle is not followed', () => {
    const { position } = renderMap();

    act(() => position.setValue(DISTANT_POSITION));

    expect(screen.queryByLabelText('Vehicle position')).toBeNull();
  });

  it('keeps following the vehicle after a zoom', () => {
    const { position } = renderMap({ isFollowed: true });

    fireEvent.press(screen.getByLabelText('Zoom in'));
    act(() => position.setValue(DISTANT_POSITION));

    expect(screen.getByLabelText('Vehicle position')).toBeOnTheScreen();
  });
});
