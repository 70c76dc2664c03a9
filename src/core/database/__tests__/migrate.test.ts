import { createFakeAdapters } from '../../../../test/fakes/adapters.fake';
import { applyMigrations } from '../migrate';
import migrations from '../migrations.generated.json';

/** One row for each table that holds the driver's data, in the first migration's columns. */
const FIRST_VERSION_ROWS = {
  vehicles: {
    id: 'v',
    name: 'Van',
    make: 'Ford',
    model: 'Transit',
    year: 2020,
    fuel_type: 'diesel',
    created_at: 1,
  },
  odometer_entries: {
    id: 'o',
    vehicle_id: 'v',
    source: 'manual',
    reading_km: 50012.4,
    recorded_at: 1,
  },
  saved_locations: { id: 'l', name: 'Café', lat: 51.5, lng: -0.1 },
  trips: {
    id: 't',
    vehicle_id: 'v',
    state: 'complete',
    started_at: 1,
    start_date: '2026-06-10',
    utc_offset_min: 60,
    time_zone: 'Europe/London',
    sensitivity: 'normal',
    score: 93,
    note: 'Rain',
    protected: 1,
    updated_at: 2,
  },
  track_points: {
    trip_id: 't',
    timestamp_ms: 1,
    lat: 51.5,
    lng: -0.1,
    speed_kmh: 48.5,
  },
  track_overviews: { trip_id: 't', overview: '{"route":[],"speeds":[]}' },
  driving_events: {
    id: 'e',
    trip_id: 't',
    type: 'harsh_brake',
    timestamp_ms: 1,
    lat: 51.5,
    lng: -0.1,
    severity: 2,
    duration_ms: 1000,
    start_speed_kmh: 60,
    end_speed_kmh: 40,
    peak_speed_kmh: 60,
    dismissed: 1,
  },
  incidents: {
    id: 'i',
    trip_id: 't',
    source: 'impact',
    timestamp_ms: 1,
    peak_g: 6,
  },
  video_segments: {
    id: 's',
    trip_id: 't',
    index: 0,
    started_at: 1,
    media_type: 'video/mp4',
    file_status: 'closed',
    local_uri: 'video/s.mp4',
    protected: 1,
  },
};

const listColumns = row =>
  Object.keys(row)
    .map(name => `"${name}"`)
    .join();

async function openDatabase() {
  const driver = await createFakeAdapters().sqlite.openDatabase('test');
  return {
    driver,
    execute: (sql, params = []) => driver.executeQuery({ sql, params }),
  };
}

it('upgrades a populated database from the first migration with nothing lost', async () => {
  const { driver, execute } = await openDatabase();
  await applyMigrations(driver, migrations.slice(0, 1));
  for (const [table, row] of Object.entries(FIRST_VERSION_ROWS)) {
    const values = Object.values(row);
    await execute(
      `insert into ${table} (${listColumns(row)}) values (${values.map(() => '?')})`,
      values,
    );
  }

  await applyMigrations(driver, migrations);

  for (const [table, row] of Object.entries(FIRST_VERSION_ROWS)) {
    expect(await execute(`select ${listColumns(row)} from ${table}`)).toEqual([
      Object.values(row),
    ]);
  }
});

it('keeps child rows when a migration rebuilds their parent table', async () => {
  const { driver, execute } = await openDatabase();
  const creation = [
    'create table parent (id integer primary key)',
    'create table child (parent_id integer references parent on delete cascade)',
    'insert into parent values (1)',
    'insert into child values (1)',
  ];
  const rebuild = [
    'create table new_parent (id integer primary key)',
    'insert into new_parent select id from parent',
    'drop table parent',
    'alter table new_parent rename to parent',
  ];
  await applyMigrations(driver, [creation]);

  await applyMigrations(driver, [creation, rebuild]);

  expect(await execute('select parent_id from child')).toEqual([[1]]);
});

it('applies nothing of a migration that fails', async () => {
  const { driver, execute } = await openDatabase();

  await expect(
    applyMigrations(driver, [['create table first (id)', 'not sql']]),
  ).rejects.toThrow('syntax error');

  expect(await execute('select name from sqlite_master')).toEqual([]);
});

it('refuses a database written by a newer version', async () => {
  const { driver, execute } = await openDatabase();
  await execute(`PRAGMA user_version = ${migrations.length + 1}`);

  await expect(applyMigrations(driver, migrations)).rejects.toThrow(
    'exceeds the supported version',
  );
});
