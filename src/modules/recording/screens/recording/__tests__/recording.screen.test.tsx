import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';

import { generateFixes } from '../../../../../../test/factories/fix.factory';
import {
  startTestRecording,
  type TestRecording,
} from '../../../../../../test/support/test-recording';
import { AccountProviders } from '../../../../../bootstrap/account-providers.component';
import type { AccountServices } from '../../../../../bootstrap/account-services';
import { AdaptersProvider } from '../../../../../core/adapters.context';
import type { MainStackParamList } from '../../../../../navigation/types';
import * as appTextModule from '../../../../../shared/components/base/app-text.component';
import { RecordButton } from '../../../components/record-button.component';
import { RecordingScreen } from '../recording.screen';

const Stack = createNativeStackNavigator<MainStackParamList>();
const navigation = createNavigationContainerRef<MainStackParamList>();
const renderText = jest.spyOn(appTextModule, 'AppText');
const CameraPreview = jest.fn(() => null);
const EmptyScreen = () => null;

let app: TestRecording;

/** Mounts the app on Home while a trip runs, as Android does when it recreates the activity. */
beforeEach(async () => {
  app = await startTestRecording();
  app.adapters.views.CameraPreview = CameraPreview;
  await app.driveFor(5, 54);
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  render(
    <AdaptersProvider value={app.adapters}>
      <AccountProviders
        services={
          { ...app, recording: app, queryClient } as unknown as AccountServices
        }
      >
        <NavigationContainer ref={navigation}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={RecordButton} />
            <Stack.Screen name="Recording" component={RecordingScreen} />
            <Stack.Screen name="TripDetail" component={EmptyScreen} />
            <Stack.Screen name="Storage" component={EmptyScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </AccountProviders>
    </AdaptersProvider>,
  );
  await act(() => queryClient.refetchQueries().then(() => delay(0)));
});

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => app.adapters.clock.advanceTime(0));
}

async function failStop() {
  const failure = jest
    .spyOn(app.sqlDriver, 'executeBatch')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await pressButton('Stop');
  failure.mockRestore();
}

it('opens by itself for a trip that is already running', () => {
  expect(navigation.getCurrentRoute()?.name).toBe('Recording');
});

it('re-renders only the readouts for a fix', async () => {
  const nextFix = generateFixes([54, 54, 54, 54, 54, 54, 57])[6];
  renderText.mockClear();
  CameraPreview.mockClear();

  await act(async () => app.adapters.location.emitFix(nextFix));

  const renderedTexts = renderText.mock.calls.map(([props]) => props.children);
  expect(renderedTexts).toEqual([
    '57',
    'km/h',
    '0:05',
    'Time',
    '60 m',
    'Distance',
  ]);
  expect(CameraPreview).not.toHaveBeenCalled();
});

it('replaces REC with a notice while nothing is written, and restores it without a tap', async () => {
  app.adapters.camera.getActiveRecorder()?.stallRecording();

  await act(() => app.driveFor(2));
  expect(screen.queryByText('REC')).toBeNull();
  expect(screen.getByText('Video was interrupted')).toBeOnTheScreen();

  await act(() => app.driveFor(8));
  expect(screen.getByText('REC')).toBeOnTheScreen();
  expect(screen.queryByText('Video was interrupted')).toBeNull();
});

it('stays open and keeps recording when the back button is pressed', () => {
  act(() => navigation.goBack());

  expect(navigation.getCurrentRoute()?.name).toBe('Recording');
  expect(app.recorder.state.getValue().phase).toBe('recording');
});

it('is replaced by Trip detail after Stop', async () => {
  const { tripId } = app.getActiveTrip();

  await pressButton('Stop');

  expect(navigation.getRootState()?.routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'TripDetail', params: { tripId } },
  ]);
});

it.each([
  ['granted', 'Clip saved'],
  ['blocked', 'Moment marked'],
] as const)(
  'with the camera %s, confirms Save clip with "%s"',
  async (status, expectedText) => {
    act(() => app.adapters.permissions.setStatus('camera', status));
    await act(() => app.driveFor(6));

    await pressButton('Save clip');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('links to the system settings while the camera is denied', async () => {
  act(() => app.adapters.permissions.setStatus('camera', 'blocked'));
  await act(() => app.driveFor(6));

  await pressButton('Settings');

  expect(app.adapters.permissions.openSettingsCount.getValue()).toBe(1);
});

it('shows a failed save, and retries it on request', async () => {
  await failStop();
  expect(
    screen.getByText("Couldn't finish saving this trip"),
  ).toBeOnTheScreen();

  await pressButton('Save trip');

  expect(navigation.getCurrentRoute()?.name).toBe('TripDetail');
});

it('lets the driver free space for an unsaved trip and return to it', async () => {
  await failStop();

  await pressButton('Storage');
  act(() => navigation.goBack());
  await pressButton('Finish saving trip');

  expect(screen.getByRole('button', { name: 'Save trip' })).toBeOnTheScreen();
});
