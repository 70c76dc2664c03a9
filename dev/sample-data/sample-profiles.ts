import { isWeekend } from 'date-fns/isWeekend';

import type { Vehicle } from '../../src/core/database/schema';
import {
  type LocalDate,
  parseLocalDate,
} from '../../src/shared/utils/local-date.util';
import type { Manoeuvre } from '../simulation/route';
import { hashToFraction } from './sample-id';
import { type Journey, type RoadId, ROADS } from './sample-roads';

export interface TripPlan extends Journey {
  /** Unique within the day. */
  key: string;
  vehicleIndex: number;
  startHour: number;
  note?: string;
  /** Seconds into the trip at which the driver taps Save clip. */
  savedClipS?: number;
}

export interface SampleDay {
  date: LocalDate;
  /** 0 on the day of the first seeding, and negative before it. */
  dayOffset: number;
  isToday: boolean;
}

export interface SampleProfile {
  historyDayCount: number;
  vehicles: (Omit<Vehicle, 'id' | 'archived' | 'createdAt'> & {
    readingKm: number;
  })[];
  baseName: string;
  destinationNames: Partial<Record<RoadId, string>>;
  planTrips(day: SampleDay): TripPlan[];
}

const STREAK_BREAK_DAY_OFFSET = -6;
const RANDOM_MANOEUVRES: Manoeuvre[] = [
  'brakeHard',
  'accelerateHard',
  'accelerateHard',
  'liftPhone',
];

/** The driver's latest trip. It is short, because the preview encodes its video at sign-in. */
export const VIDEO_TRIP_PLAN: TripPlan = {
  key: 'video',
  vehicleIndex: 0,
  startHour: 7.25,
  roadId: 'local',
  legOverrides: { 1: { manoeuvre: 'brakeHard' } },
};

const EXTRA_TRIPS: Record<number, TripPlan | undefined> = {
  [-2]: {
    key: 'extra',
    vehicleIndex: 1,
    startHour: 20.6,
    roadId: 'driveway',
    note: 'Moved the car to the charger',
  },
  [STREAK_BREAK_DAY_OFFSET]: {
    key: 'extra',
    vehicleIndex: 0,
    startHour: 19.4,
    roadId: 'crossTown',
    note: 'Running late',
    legOverrides: {
      0: { manoeuvre: 'brakeHard' },
      1: { manoeuvre: 'accelerateHard' },
      2: { manoeuvre: 'brakeHard' },
      3: { manoeuvre: 'accelerateHard' },
      4: { manoeuvre: 'brakeHard' },
      5: { manoeuvre: 'liftPhone' },
    },
  },
};

/** Adds the day's traffic and start time, and a manoeuvre on each leg with probability `eventRate`. */
function varyTrip(
  date: LocalDate,
  eventRate: number,
  plan: TripPlan,
): TripPlan {
  const drawFraction = (name: string): number =>
    hashToFraction(`${date}/${plan.key}/${name}`);
  const legOverrides = { ...plan.legOverrides };
  ROADS[plan.roadId].forEach((_leg, index) => {
    const manoeuvreIndex = Math.floor(
      (drawFraction(`leg${index}`) / eventRate) * RANDOM_MANOEUVRES.length,
    );
    legOverrides[index] ??= { manoeuvre: RANDOM_MANOEUVRES.at(manoeuvreIndex) };
  });
  return {
    ...plan,
    legOverrides,
    startHour: plan.startHour + drawFraction('start') * 0.6,
    trafficFactor: 1 - drawFraction('traffic') * 0.22,
  };
}

function planRoundTrip(
  outbound: TripPlan,
  returnChanges: Partial<TripPlan>,
): TripPlan[] {
  const { key, vehicleIndex, roadId, startHour } = outbound;
  return [
    outbound,
    {
      key: `${key}-return`,
      vehicleIndex,
      roadId,
      startHour,
      isReturn: true,
      ...returnChanges,
    },
  ];
}

function planRoutine(date: LocalDate): TripPlan[] {
  const fraction = hashToFraction(date);
  if (!isWeekend(parseLocalDate(date))) {
    return planRoundTrip(
      {
        key: 'commute',
        vehicleIndex: fraction > 0.85 ? 1 : 0,
        startHour: 7.8,
        roadId: 'commute',
        note: fraction < 0.15 ? 'Client meeting, claim the mileage' : '',
      },
      {
        startHour: 17.2,
        legOverrides: fraction < 0.6 ? { 4: { manoeuvre: 'brakeHard' } } : {},
      },
    );
  }
  if (fraction < 0.45) {
    return planRoundTrip(
      {
        key: 'outing',
        vehicleIndex: 0,
        startHour: 10,
        roadId: 'motorway',
        note: 'Day at the coast',
      },
      { startHour: 16, legOverrides: { 3: { speedKmh: 154 } } },
    );
  }
  return planRoundTrip(
    {
      key: 'errand',
      vehicleIndex: 1,
      startHour: 11,
      roadId: fraction < 0.8 ? 'suburb' : 'crossTown',
    },
    { startHour: 12.6 },
  );
}

const driver: SampleProfile = {
  historyDayCount: 42,
  vehicles: [
    {
      name: 'Blue Corolla',
      make: 'Toyota',
      model: 'Corolla',
      year: 2019,
      plate: 'KT19 XRD',
      fuelType: 'hybrid',
      readingKm: 49_150,
    },
    {
      name: 'White Leaf',
      make: 'Nissan',
      model: 'Leaf',
      year: 2022,
      plate: 'LF22 EVE',
      fuelType: 'electric',
      readingKm: 18_420,
    },
  ],
  baseName: 'Home',
  destinationNames: {
    commute: 'Office',
    local: 'Café',
    suburb: 'Supermarket',
    motorway: 'Beach',
  },
  planTrips({ date, dayOffset, isToday }) {
    if (isToday) {
      const incident = {
        savedClipS: 63,
        note: 'The car ahead braked without warning',
      };
      return [{ ...VIDEO_TRIP_PLAN, ...(dayOffset === 0 && incident) }];
    }
    // The driving improves from week to week.
    const eventRate =
      0.04 + Math.max(0, STREAK_BREAK_DAY_OFFSET - dayOffset) * 0.009;
    return planRoutine(date)
      .map(plan => varyTrip(date, eventRate, plan))
      .concat(EXTRA_TRIPS[dayOffset] ?? []);
  },
};

const DELIVERY_ROADS: RoadId[] = ['suburb', 'crossTown', 'commute', 'motorway'];

const fleet: SampleProfile = {
  historyDayCount: 42,
  vehicles: [
    {
      name: 'Van 1',
      make: 'Ford',
      model: 'Transit',
      year: 2020,
      plate: 'VN20 AAA',
      fuelType: 'diesel',
      readingKm: 112_300,
    },
    {
      name: 'Van 2',
      make: 'Ford',
      model: 'Transit',
      year: 2021,
      plate: 'VN21 BBB',
      fuelType: 'diesel',
      readingKm: 87_940,
    },
    {
      name: 'Van 3',
      make: 'Renault',
      model: 'Trafic',
      year: 2019,
      plate: 'VN19 CCC',
      fuelType: 'diesel',
      readingKm: 143_075,
    },
    {
      name: 'Van 4',
      make: 'Volkswagen',
      model: 'Caddy',
      year: 2022,
      plate: 'VN22 DDD',
      fuelType: 'petrol',
      readingKm: 54_610,
    },
    {
      name: 'Van 5',
      make: 'Peugeot',
      model: 'e-Expert',
      year: 2024,
      plate: 'VN24 EEE',
      fuelType: 'electric',
      readingKm: 21_880,
    },
  ],
  baseName: 'Depot',
  destinationNames: {
    suburb: 'North store',
    crossTown: 'Market',
    commute: 'Warehouse',
    motorway: 'Port',
  },
  planTrips({ date, dayOffset, isToday }) {
    if (isToday || isWeekend(parseLocalDate(date))) {
      return [];
    }
    const fraction = hashToFraction(date);
    const delivery = {
      key: 'delivery',
      vehicleIndex: Math.abs(dayOffset) % fleet.vehicles.length,
      startHour: 8.5,
      roadId: DELIVERY_ROADS[Math.floor(fraction * DELIVERY_ROADS.length)],
      note: `Order ${4200 + dayOffset}`,
    };
    return planRoundTrip(delivery, { startHour: 13 }).map(plan =>
      varyTrip(date, 0.15, plan),
    );
  },
};

export const SAMPLE_PROFILES = { driver, fleet };
