import { median } from 'es-toolkit/math';

import {
  FRAME_PROFILES,
  type FrameProfile,
} from '../constants/stream.constant';

const SAMPLE_COUNT = 3;
/** With three frames outstanding, this round-trip time means under 5.5 frames a second. */
const CONGESTED_ROUND_TRIP_MS = 550;
/** Below this round-trip time, three outstanding frames sustain 10 frames a second. */
const UNCONGESTED_ROUND_TRIP_MS = 300;
const MIN_UPGRADE_DELAY_MS = 4_000;
const MAX_UPGRADE_DELAY_MS = 64_000;
/** A downgrade this soon after an upgrade shows that the link cannot carry the higher profile. */
const UPGRADE_TRIAL_MS = 10_000;

export interface ProfileSelector {
  getProfile(): FrameProfile;
  /** Records how long a frame encoded with `profile` took to be acknowledged. */
  recordRoundTrip(profile: FrameProfile, roundTripMs: number): void;
}

/** Steps down on congestion, and probes upwards with exponential backoff. */
export function createProfileSelector(): ProfileSelector {
  let profileIndex = 0;
  let roundTripsMs: number[] = [];
  let uncongestedSinceMs = Date.now();
  let upgradedAtMs = -Infinity;
  let upgradeDelayMs = MIN_UPGRADE_DELAY_MS;

  function selectProfile(index: number): void {
    profileIndex = index;
    roundTripsMs = [];
    uncongestedSinceMs = Date.now();
  }

  function downgradeProfile(): void {
    upgradeDelayMs =
      Date.now() - upgradedAtMs < UPGRADE_TRIAL_MS
        ? Math.min(2 * upgradeDelayMs, MAX_UPGRADE_DELAY_MS)
        : MIN_UPGRADE_DELAY_MS;
    selectProfile(Math.min(profileIndex + 1, FRAME_PROFILES.length - 1));
  }

  return {
    getProfile: () => FRAME_PROFILES[profileIndex],
    recordRoundTrip(profile, roundTripMs) {
      if (profile !== FRAME_PROFILES[profileIndex]) {
        return;
      }
      roundTripsMs = [...roundTripsMs, roundTripMs].slice(-SAMPLE_COUNT);
      if (roundTripsMs.length < SAMPLE_COUNT) {
        return;
      }
      if (Math.min(...roundTripsMs) > CONGESTED_ROUND_TRIP_MS) {
        downgradeProfile();
      } else if (median(roundTripsMs) > UNCONGESTED_ROUND_TRIP_MS) {
        uncongestedSinceMs = Date.now();
      } else if (
        profileIndex > 0 &&
        Date.now() - uncongestedSinceMs >= upgradeDelayMs
      ) {
        upgradedAtMs = Date.now();
        selectProfile(profileIndex - 1);
      }
    },
  };
}
