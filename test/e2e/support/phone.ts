import { expect, type Page } from '@playwright/test';

import type { PhoneControls } from '../../../dev/phone/phone-controls';
import { encodeSetup, type PhoneSetup } from '../../../dev/phone/phone-setup';
import type { RouteId } from '../../../dev/simulation/routes';
import { buildVehicle } from '../../factories/vehicle.factory';
import { type Account, buildRegistration, registerAccount } from './accounts';

type RemoteControls = {
  [Name in Exclude<keyof PhoneControls, 'subscribeToStatus' | 'relaunchApp'>]: (
    ...parameters: Parameters<PhoneControls[Name]>
  ) => Promise<Awaited<ReturnType<PhoneControls[Name]>>>;
};

export interface Phone {
  page: Page;
  controls: RemoteControls;
  /** Opens the app on a new phone. During a trip, time passes only in `driveVehicle`. */
  launchApp(setup?: PhoneSetup): Promise<void>;
  /** Opens Home with every permission granted. Without `account`, it registers one that has a vehicle. */
  launchSignedIn(setup?: PhoneSetup & { account?: Account }): Promise<Account>;
  /** Kills the app and waits for its next launch. */
  relaunchApp(setup?: PhoneSetup): Promise<void>;
  /** Goes from Welcome to the permissions screen. */
  signUp(): Promise<ReturnType<typeof buildRegistration>>;
  pressButton(name: string | RegExp): Promise<void>;
  openTab(
    name: 'Home' | 'History' | 'Reports' | 'Live' | 'Settings',
  ): Promise<void>;
  startRecording(routeId?: RouteId): Promise<void>;
  driveVehicle(durationS: number): Promise<void>;
  stopRecording(): Promise<void>;
  /** Goes from Home to Trip detail. */
  recordTrip(trip?: { routeId?: RouteId; durationS?: number }): Promise<void>;
}

function createRemoteControls(page: Page): RemoteControls {
  return new Proxy({} as RemoteControls, {
    get:
      (_target, name: keyof RemoteControls) =>
      (...parameters: unknown[]) =>
        page.evaluate(
          call =>
            Reflect.apply(window.phone![call.name], null, call.parameters),
          { name, parameters },
        ),
  });
}

export function createPhone(page: Page): Phone {
  const controls = createRemoteControls(page);
  const stopButton = page.getByRole('button', { name: 'Stop', exact: true });

  async function waitForLaunch(): Promise<void> {
    await page.waitForFunction(() => window.phone !== undefined, null, {
      timeout: 0,
    });
  }

  const phone: Phone = {
    page,
    controls,
    async launchApp(setup = {}) {
      const settings = { replaySpeed: 0, ...setup.settings };
      await page.goto(`/?phone=1&insets${encodeSetup({ ...setup, settings })}`);
      await waitForLaunch();
    },
    async launchSignedIn({ account: existingAccount, rows, ...setup } = {}) {
      const account = existingAccount ?? (await registerAccount());
      await phone.launchApp({
        ...setup,
        credentials: { email: account.email, password: account.password },
        rows: { vehicles: existingAccount ? [] : [buildVehicle()], ...rows },
      });
      // `controls.executeSql` fails until the app has opened the account's database.
      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
      return account;
    },
    async relaunchApp(setup) {
      await Promise.all([
        page.waitForEvent('load'),
        page.evaluate(nextSetup => {
          setTimeout(() => window.phone!.relaunchApp(nextSetup));
        }, setup),
      ]);
      await waitForLaunch();
    },
    async signUp() {
      const registration = buildRegistration();
      await phone.pressButton('Get started');
      await page
        .getByRole('textbox', { name: 'name' })
        .fill(registration.displayName);
      await page
        .getByRole('textbox', { name: 'Email' })
        .fill(registration.email);
      await page
        .getByRole('textbox', { name: 'Password' })
        .fill(registration.password);
      await phone.pressButton('Create account');
      await expect(
        page.getByRole('button', { name: 'Continue' }),
      ).toBeVisible();
      return registration;
    },
    pressButton: name =>
      page.getByRole('button', { name, exact: true }).click(),
    openTab: name => page.getByRole('tab', { name }).click(),
    async startRecording(routeId) {
      await controls.updateSettings(routeId ? { routeId } : {});
      await phone.pressButton('Record');
      await expect(stopButton).toBeEnabled();
      await page.waitForFunction(() => window.phone!.getStatus().isTracking);
    },
    driveVehicle: durationS => controls.advanceTime(durationS * 1000),
    async stopRecording() {
      await stopButton.click();
      // The label of Stop changes while the trip is saved, so it does not show that the screen has closed.
      await expect(
        page.getByRole('button', { name: 'Save clip' }),
      ).toBeHidden();
    },
    async recordTrip({ routeId, durationS = 120 } = {}) {
      await phone.startRecording(routeId);
      await phone.driveVehicle(durationS);
      await phone.stopRecording();
    },
  };
  return phone;
}
