import { type SQL, sql } from 'drizzle-orm';

/**
 * Selects when the vehicle's first manual entry was recorded, or NULL. Earlier trip entries, left by
 * a moved trip or a deleted manual entry, have no reading.
 */
export function selectFirstManualTimestamp(
  vehicleId: string,
  excludedId = '',
): SQL {
  return sql`(
    select min(recorded_at) from odometer_entries
    where vehicle_id = ${vehicleId} and source = 'manual' and id != ${excludedId}
  )`;
}

/**
 * Selects `id` and `reading_km` as a running total of trip distances, restarted at each base: a manual
 * entry, or the last entry before `fromMs`. It runs inside the transaction of the change, so no write
 * can come between reading and updating. Rounding makes the result independent of `fromMs`.
 */
export function selectDerivedReadings(vehicleId: string, fromMs: number): SQL {
  return sql`(
    with affected as (
      select *, source = 'manual' or recorded_at < ${fromMs} as is_base
      from odometer_entries
      where vehicle_id = ${vehicleId} and recorded_at >= coalesce((
        select max(recorded_at) from odometer_entries
        where vehicle_id = ${vehicleId} and recorded_at < ${fromMs}
      ), ${fromMs})
    ), increments as (
      select id, recorded_at,
        iif(is_base, reading_km, round(distance_m) / 1000) as increment_km,
        sum(is_base) over (order by recorded_at, id) as base_index
      from affected
    )
    select id,
      round(sum(increment_km) over (partition by base_index order by recorded_at, id), 6) as reading_km
    from increments
  )`;
}
