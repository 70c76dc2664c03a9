import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import Toast from 'react-native-toast-message';

import { generateFixes } from '../../../../../../test/factories/fix.factory';
import {
  DELETED_SEGMENT,
  getTripTimeMs,
} from '../../../../../../test/factories/timeline.factory';
import { createRecordedTrip } from '../../../../../../test/support/recorded-trip';
import {
  renderTripDetail,
  SCRUBBER_WIDTH,
  settleScreen,
} from '../../../../../../test/support/render-trip-detail';
import * as viewModel from '../trip-detail.view-model';

const PLOT_INSET = 16;
/** From 20 km/h, 1 km/h faster every 10 s. */
const FIXES = generateFixes(
  Array.from({ length: 601 }, (_, elapsedS) => 20 + elapsedS / 10),
);
const TEN_CLIPS = { fixes: FIXES, segments: Array(10).fill({}) };

function getVehiclePosition() {
  return screen.getByTestId('tile-map').props.vehicle.position.getValue();
}

function dragScrubber(fractions: number[]) {
  const updates = fractions.map(fraction => ({
    state: State.ACTIVE,
    x: PLOT_INSET + fraction * SCRUBBER_WIDTH,
  }));
  return act(async () =>
    fireGestureHandler(getByGestureTestId('scrubber-drag'), updates),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the playhead', () => {
  it('moves the video, the map marker and the readout when the scrubber is dragged', async () => {
    const { detail } = await renderTripDetail(
      await createRecordedTrip(TEN_CLIPS),
    );

    await dragScrubber([0, 0.2, 0.75]);

    expect(screen.getByText('12:07:30 · 65 km/h')).toBeOnTheScreen();
    expect(getVehiclePosition().lat).toBe(FIXES[450].lat);
    expect(screen.getByTestId('video-player').props.source).toMatchObject({
      path: detail.segments[7].localUri,
      startPositionMs: 30_000,
    });
  });

  it('does not re-render the screen or the map while scrubbing', async () => {
    const useViewModel = jest.spyOn(viewModel, 'useTripDetailViewModel');
    await renderTripDetail(await createRecordedTrip(TEN_CLIPS));
    const renderCount = useViewModel.mock.calls.length;
    const mapProps = screen.getByTestId('tile-map').props;

    await dragScrubber([0, 0.1, 0.3, 0.5, 0.75]);

    expect(screen.getByText('12:07:30 · 65 km/h')).toBeOnTheScreen();
    expect(renderCount).toBeGreaterThan(0);
    expect(useViewModel).toHaveBeenCalledTimes(renderCount);
    expect(screen.getByTestId('tile-map').props).toBe(mapProps);
  });

  it('starts at an impact rather than at an earlier saved clip', async () => {
    const incidents = [
      {},
      { source: 'impact' as const, peakG: 6, timestampMs: getTripTimeMs(200) },
    ];

    await renderTripDetail(
      await createRecordedTrip({ ...TEN_CLIPS, incidents }),
    );

    expect(screen.getByText('12:03:20 · 40 km/h')).toBeOnTheScreen();
  });

  it('steps 10 s for a screen reader', async () => {
    await renderTripDetail(await createRecordedTrip(TEN_CLIPS));

    fireEvent(screen.getByLabelText('Trip timeline'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await settleScreen();

    expect(screen.getByText('12:00:10 · 21 km/h')).toBeOnTheScreen();
  });

  it('pauses when the app leaves the foreground', async () => {
    const { adapters } = await renderTripDetail(
      await createRecordedTrip(TEN_CLIPS),
    );
    fireEvent.press(screen.getByLabelText(/^Play,/));
    expect(screen.getByTestId('video-player')).toHaveProp('isPaused', false);

    await act(async () => adapters.appLifecycle.isForeground.setValue(false));

    expect(screen.getByTestId('video-player')).toHaveProp('isPaused', true);
  });
});

describe('what a trip lacks', () => {
  it.each([
    [
      { trip: { missingVideoReason: 'low_disk' as const }, segments: [{}] },
      'Part of this trip has no video because the phone was nearly full.',
    ],
    [{ trip: { state: 'interrupted' as const } }, /^This trip was interrupted/],
    [{ fixes: [] }, /there was no GPS signal/],
    [{ segments: [DELETED_SEGMENT] }, 'This clip was deleted'],
    [{ segments: [{ localUri: null }] }, 'This clip is on another phone'],
  ])('explains %j', async (options, expectedText) => {
    await renderTripDetail(await createRecordedTrip(options));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('warns before sharing evidence that has no video of its moment', async () => {
    const showToast = jest.spyOn(Toast, 'show');
    await renderTripDetail(
      await createRecordedTrip({
        incidents: [{}],
        segments: [DELETED_SEGMENT],
      }),
    );

    fireEvent.press(screen.getByText('Export evidence'));
    await settleScreen();

    expect(showToast.mock.calls[0][0].text1).toMatch(
      /^This evidence has no video/,
    );
  });

  it('links to the settings while the camera is still denied', async () => {
    const context = await createRecordedTrip({
      trip: { missingVideoReason: 'camera_denied' },
    });
    context.adapters.permissions.setStatus('camera', 'blocked');
    await renderTripDetail(context);

    await act(async () => fireEvent.press(screen.getByText('Open settings')));

    expect(context.adapters.permissions.openSettingsCount.getValue()).toBe(1);
  });

  it("downloads a synced trip's speeds on Try again", async () => {
    const context = await createRecordedTrip({
      fixes: FIXES,
      isTrackRemote: true,
    });
    jest
      .spyOn(context.remoteTripSource, 'fetchTrackPoints')
      .mockRejectedValueOnce(new Error('Network Error'));
    await renderTripDetail(context);

    fireEvent.press(screen.getByText('Try again'));
    await settleScreen();

    expect(screen.getByText('12:00:00 · 20 km/h')).toBeOnTheScreen();
  });
});

describe('the event list', () => {
  it('shows the measured values and the points lost per 10 km', async () => {
    await renderTripDetail(
      await createRecordedTrip({
        trip: { distanceM: 12_400, score: 96 },
        events: [{}],
      }),
    );

    expect(screen.getByText('Why 96')).toBeOnTheScreen();
    expect(screen.getByText('12:00 · 80 → 61 km/h in 1 s')).toBeOnTheScreen();
    expect(screen.getByText('−4.0')).toBeOnTheScreen();
  });

  it('shows no points for a trip that is too short to score', async () => {
    await renderTripDetail(
      await createRecordedTrip({
        trip: { distanceM: 150, score: null },
        events: [{}],
      }),
    );

    expect(screen.getByText('Events')).toBeOnTheScreen();
    expect(screen.queryByText('−5.0')).toBeNull();
  });
});

describe('the note', () => {
  it('is saved when the screen closes straight after typing', async () => {
    const { getDetail } = await renderTripDetail(await createRecordedTrip());

    fireEvent.changeText(screen.getByLabelText('Note'), 'Roadworks');
    await screen.unmountAsync();

    expect((await getDetail()).trip.note).toBe('Roadworks');
  });

  it('is restored and saved from a draft that a kill left', async () => {
    const context = await createRecordedTrip();
    context.noteDrafts.saveDraft(context.tripId, 'Roadworks');

    await renderTripDetail(context);

    expect(screen.getByText('9 of 500 characters · Saved')).toBeOnTheScreen();
    expect((await context.getDetail()).trip.note).toBe('Roadworks');
  });

  it('keeps text that is too long, and says so', async () => {
    const { noteDrafts, tripId } = await renderTripDetail(
      await createRecordedTrip(),
    );

    fireEvent.changeText(screen.getByLabelText('Note'), 'a'.repeat(512));

    expect(
      screen.getByText('512 of 500 characters. Shorten the note to save it.'),
    ).toBeOnTheScreen();
    expect(noteDrafts.findDraft(tripId)).toHaveLength(512);
  });

  it('keeps the text of a failed save, and says so', async () => {
    const { noteDrafts, sqlDriver, tripId } = await renderTripDetail(
      await createRecordedTrip(),
    );
    jest
      .spyOn(sqlDriver, 'executeBatch')
      .mockRejectedValue(new Error('SQLITE_FULL'));

    fireEvent.changeText(screen.getByLabelText('Note'), 'Roadworks');
    fireEvent(screen.getByLabelText('Note'), 'blur');
    await settleScreen();

    expect(screen.getByText(/^Couldn't save the note/)).toBeOnTheScreen();
    expect(noteDrafts.findDraft(tripId)).toBe('Roadworks');
  });
});
