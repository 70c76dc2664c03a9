import { act, render, screen } from '@testing-library/react-native';

import { buildEncodedFrame } from '../../../../../test/fakes/frame-encoder.fake';
import { FAKE_SESSION_ID } from '../../../../../test/fakes/live-server.fake';
import {
  buildTelemetryEvent,
  createTestLiveServices,
} from '../../../../../test/support/live-services';
import { AdaptersProvider } from '../../../../core/adapters.context';
import { StreamVideo } from '../stream-video.component';

let server;

function emitFrame() {
  const frame = { ...buildEncodedFrame(), timestampMs: Date.now() };
  act(() => server.emitEvent('frame', frame, () => {}));
  return frame;
}

beforeEach(async () => {
  jest.useFakeTimers();
  const services = createTestLiveServices();
  const watch = services.createWatch();
  server = services.server;
  watch.startWatching(FAKE_SESSION_ID);
  await jest.advanceTimersByTimeAsync(0);
  render(
    <AdaptersProvider value={services.adapters}>
      <StreamVideo watch={watch} style={null} />
    </AdaptersProvider>,
  );
  emitFrame();
});

afterEach(() => jest.clearAllTimers());

it('renders only the frame view for a new frame', () => {
  const labelProps = screen.getByText('LIVE').props;

  const frame = emitFrame();

  expect(screen.getByTestId('live-frame').props.frame).toBe(frame);
  expect(screen.getByText('LIVE').props).toBe(labelProps);
});

it('replaces LIVE with the age of a stale frame', async () => {
  await act(() => jest.advanceTimersByTimeAsync(3_000));

  expect(screen.queryByText('LIVE')).toBeNull();
  expect(screen.getByText('Last picture 3 s ago')).toBeVisible();
});

it.each([
  ['Camera paused', 'telemetry', { cameraState: 'paused' }],
  ['Connection lost', 'ended', { reason: 'failed' }],
])('replaces LIVE with "%s"', (expectedText, name, fields) => {
  const event = name === 'telemetry' ? buildTelemetryEvent(fields) : fields;

  act(() => server.emitEvent(name, event));

  expect(screen.queryByText('LIVE')).toBeNull();
  expect(screen.getByText(expectedText)).toBeVisible();
});
