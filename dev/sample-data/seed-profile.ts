import { addSeconds } from 'date-fns/addSeconds';
import { subDays } from 'date-fns/subDays';
import { eq } from 'drizzle-orm';
import { clamp } from 'es-toolkit/math';

import type { AccountServices } from '../../src/bootstrap/account-services';
import { trips, vehicles } from '../../src/core/database/schema';
import {
  addLocalDays,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '../../src/shared/utils/local-date.util';
import { convertToLatLng } from '../simulation/route';
import { HOME } from '../simulation/routes';
import { createSampleId } from './sample-id';
import type { SampleProfile, TripPlan } from './sample-profiles';
import { type RoadId, ROADS } from './sample-roads';
import { insertSampleTrip } from './sample-trip';
import { seedRows } from './seed-rows';

/** Longer than any trip that is planned for today. */
const MIN_TRIP_AGE_MS = 5 * 60_000;

function getVehicleId(
  { accountId }: AccountServices,
  vehicleIndex: number,
): string {
  return createSampleId(accountId, `vehicle${vehicleIndex}`);
}

/** Resolves to the first day of the history, which the first seeding fixes. */
async function seedVehiclesAndLocations(
  account: AccountServices,
  profile: SampleProfile,
): Promise<LocalDate> {
  const { accountId, adapters, database } = account;
  const [seededVehicle] = await database
    .select()
    .from(vehicles)
    .where(eq(vehicles.id, getVehicleId(account, 0)));
  if (seededVehicle) {
    return toLocalDate(seededVehicle.createdAt);
  }

  const firstDate = toLocalDate(
    subDays(adapters.clock.getNowMs(), profile.historyDayCount),
  );
  const createdAt = parseLocalDate(firstDate).getTime();
  const destinations = Object.entries(profile.destinationNames).map(
    ([roadId, name]) => ({
      name,
      point: ROADS[roadId as RoadId].at(-1)!.point,
    }),
  );
  await seedRows(account, {
    vehicles: profile.vehicles.map((vehicle, index) => ({
      ...vehicle,
      id: getVehicleId(account, index),
      createdAt: createdAt + index,
    })),
    odometerEntries: profile.vehicles.map(({ readingKm }, index) => ({
      id: createSampleId(accountId, `reading${index}`),
      vehicleId: getVehicleId(account, index),
      source: 'manual',
      readingKm,
      recordedAt: createdAt,
    })),
    savedLocations: [
      { name: profile.baseName, point: HOME },
      ...destinations,
    ].map(({ name, point }) => ({
      id: createSampleId(accountId, name),
      name,
      ...convertToLatLng(point),
    })),
  });
  return firstDate;
}

function calculateStartMs(
  date: LocalDate,
  { startHour }: TripPlan,
  nowMs: number,
): number {
  const dayStart = parseLocalDate(date);
  const plannedMs = addSeconds(
    dayStart,
    Math.round(startHour * 3600),
  ).getTime();
  return clamp(nowMs - MIN_TRIP_AGE_MS, dayStart.getTime(), plannedMs);
}

/** Adds the records of `profile`, up to today, that the account does not have yet. */
export async function seedProfile(
  account: AccountServices,
  profile: SampleProfile,
): Promise<void> {
  const nowMs = account.adapters.clock.getNowMs();
  const today = toLocalDate(nowMs);
  const storedTrips = await account.database
    .select({ id: trips.id })
    .from(trips);
  const storedIds = new Set(storedTrips.map(trip => trip.id));

  let date = await seedVehiclesAndLocations(account, profile);
  for (let dayOffset = -profile.historyDayCount; date <= today; dayOffset++) {
    for (const plan of profile.planTrips({
      date,
      dayOffset,
      isToday: date === today,
    })) {
      const id = createSampleId(account.accountId, `${date}/${plan.key}`);
      if (!storedIds.has(id)) {
        await insertSampleTrip(account, plan, {
          id,
          vehicleId: getVehicleId(account, plan.vehicleIndex),
          startedAt: calculateStartMs(date, plan, nowMs),
        });
      }
    }
    date = addLocalDays(date, 1);
  }
}
