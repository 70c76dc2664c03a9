import { range } from 'es-toolkit/math';

import { buildManualEntry } from '../factories/odometer-entry.factory';
import { buildVehicle } from '../factories/vehicle.factory';
import { auditScreen, auditSheet } from './support/accessibility';
import { registerAccount, registerVerifiedAccount } from './support/accounts';
import { test } from './support/fixtures';
import { buildScoredTripRows } from './support/trip-rows';

test.use({ timezoneId: 'UTC' });
test.slow();

test('the screens before the first trip are accessible', async ({ phone }) => {
  await phone.launchApp();
  await auditScreen(phone, 'welcome', 'Welcome to Clearmile');
  await phone.pressButton('Get started');
  await phone.pressButton('Create account');
  await auditScreen(phone, 'sign-up-errors', 'Enter a name.');
  await phone.pressButton('Sign in');
  await auditScreen(phone, 'sign-in', 'Your trips are waiting');
  await phone.pressButton('Forgot your password?');
  await auditScreen(phone, 'reset-password', 'Send code');

  await phone.relaunchApp();
  await phone.signUp();
  await phone.pressButton('Allow camera');
  await auditScreen(phone, 'onboarding', 'Before your first trip');
  await phone.pressButton('Continue');
  await auditScreen(phone, 'home-empty', 'Add a vehicle to start');
  await phone.pressButton('Add a vehicle');
  await auditScreen(phone, 'vehicle-edit', 'Save vehicle');
});

test('Recording, Trip detail and Storage are accessible', async ({ phone }) => {
  await phone.launchSignedIn({ settings: { connectionType: 'offline' } });
  await phone.startRecording('town');
  await phone.controls.queueManoeuvre('brakeHard');
  await phone.driveVehicle(62);
  await phone.pressButton('Save clip');
  await auditScreen(phone, 'recording', 'Clip saved');

  await phone.stopRecording();
  await auditScreen(phone, 'trip-detail', 'Why 95');
  await auditSheet(phone, 'Export', 'Export');
  await auditSheet(phone, /^Hard braking \d/, 'Hard braking');
  await auditSheet(phone, /^Start .* Add a name/, 'Name this place');
  await phone.pressButton('Full screen');
  await auditScreen(phone, 'trip-full-screen', '+10 s');
  await phone.pressButton('Exit full screen');
  await phone.pressButton('Back');

  await phone.pressButton(/^Storage:/);
  await auditScreen(phone, 'storage', 'Video by trip');
  await auditSheet(phone, /^Delete video of/, 'Delete video only?');
  await phone.pressButton('Back');
  await phone.pressButton(/will sync when/);
  await auditScreen(phone, 'sync', 'Last synced');
});

test('the screens that summarise trips are accessible', async ({ phone }) => {
  const rows = buildScoredTripRows(
    range(3, 8).map(day => ({
      start: `2027-01-0${day}T08:00`,
      distanceM: 12_000,
      eventTypes: Array(3 * (7 - day)).fill('harsh_brake'),
    })),
  );
  await phone.launchSignedIn({
    nowMs: Date.parse('2027-01-08T12:00Z'),
    rows: {
      ...rows,
      odometerEntries: [buildManualEntry({ vehicleId: rows.vehicles[0].id })],
    },
  });
  await auditScreen(phone, 'home', 'This week');
  await auditSheet(phone, /^Blue Corolla/, 'Choose a vehicle');
  await phone.pressButton(/Driving score/);
  await auditScreen(phone, 'score', 'Best streak');
  await phone.pressButton('Back');

  await phone.pressButton('Vehicles');
  await auditScreen(phone, 'vehicles', 'Average score');
  await phone.pressButton(/^Blue Corolla/);
  await auditScreen(phone, 'vehicle-detail', 'Distance per month');
  await auditSheet(phone, 'Add a reading', 'Add a reading');
  await phone.pressButton('See trips in History');
  await auditScreen(phone, 'history', 'Yesterday');
  await auditSheet(phone, 'Any date', 'Filter by date');
  await phone.openTab('Reports');
  await auditScreen(phone, 'reports', /^Average score \d/);
});

test('Settings and its screens are accessible', async ({ phone }) => {
  async function auditChildScreen(
    buttonName: RegExp,
    name: string,
    expectedText: string,
  ) {
    await phone.pressButton(buttonName);
    await auditScreen(phone, name, expectedText);
    await phone.pressButton('Back');
  }

  await phone.launchSignedIn({ permissions: { camera: 'blocked' } });
  await phone.openTab('Settings');
  await auditScreen(phone, 'settings', 'Camera off');
  await auditSheet(phone, /^Speed cap/, 'Speed cap');
  await auditChildScreen(/^Saved places/, 'saved-places', 'No saved places');
  await auditChildScreen(/^Permissions/, 'permissions', 'without video');
  await auditChildScreen(/^About/, 'about', 'Good to know');

  await phone.pressButton(/^Your account/);
  await auditScreen(phone, 'account', 'Not verified');
  await auditChildScreen(/Enter your code/, 'verify-email', '6-digit code');
  await auditChildScreen(/^Change password/, 'password', 'Save password');
  await auditChildScreen(/^Delete account/, 'delete-account', 'Export first');
});

test('Live and Live watch are accessible', async ({
  phone: driver,
  addPhone,
}) => {
  const viewer = await addPhone();
  const { http } = await driver.launchSignedIn({
    account: await registerAccount({ displayName: 'Van 2' }),
    rows: { vehicles: [buildVehicle({ name: 'Work van' })] },
    settings: { replaySpeed: 1 },
  });
  const { email } = await viewer.launchSignedIn({
    account: await registerVerifiedAccount(),
  });
  await http.post('/viewer-links', { email });

  await driver.openTab('Live');
  await auditScreen(driver, 'live-viewers', 'Your viewers');
  await auditSheet(driver, 'Invite a viewer', 'Invite a viewer');
  await viewer.openTab('Live');
  await auditScreen(viewer, 'live-invitation', 'Decline');

  await viewer.pressButton('Accept');
  await viewer.openTab('Home');
  await auditScreen(viewer, 'home-viewer', 'Your own trips');
  await driver.openTab('Home');
  await driver.startRecording();
  await driver.pressButton('Go Live');
  await viewer.pressButton('Watch Van 2');
  await auditScreen(viewer, 'live-watch', /^LIVE$/);
  await driver.stopRecording();
  await auditScreen(viewer, 'live-ended', 'Stream ended');
});
