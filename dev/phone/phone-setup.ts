import type { Preferences } from '../../src/modules/preferences/interfaces/preferences.interface';
import type { PermissionStatuses } from '../../test/fakes/permissions.fake';
import type { SeedRows } from '../sample-data/seed-rows';
import type { PhoneSettings } from './phone-settings';

/** Changes to a phone that are made before the app launches. */
export interface PhoneSetup {
  shouldErase?: boolean;
  nowMs?: number;
  settings?: Partial<PhoneSettings>;
  /** Signs in, answers every permission request and skips onboarding. */
  credentials?: { email: string; password: string };
  permissions?: Partial<PermissionStatuses>;
  preferences?: Partial<Preferences>;
  /** A segment with a `localUri` gets a playable file in its trip's directory. */
  rows?: SeedRows;
}

/** Returns the URL fragment that carries `setup`. */
export function encodeSetup(setup: PhoneSetup): string {
  return `#${encodeURIComponent(JSON.stringify(setup))}`;
}

export function decodeSetup(fragment: string): PhoneSetup {
  return JSON.parse(decodeURIComponent(fragment.slice(1)) || '{}');
}
