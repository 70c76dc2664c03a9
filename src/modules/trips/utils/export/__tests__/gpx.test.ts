import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { buildEvent } from '../../../../../../test/factories/event.factory';
import {
  buildFix,
  generateFixes,
} from '../../../../../../test/factories/fix.factory';
import { buildIncident } from '../../../../../../test/factories/incident.factory';
import { buildTrip } from '../../../../../../test/factories/trip.factory';
import { createUnitFormatter } from '../../../../../shared/utils/unit-formatter.util';
import { listMoments } from '../../moment.util';
import { renderGpx } from '../gpx.util';

const formatter = createUnitFormatter('metric', 'en-GB');

function parseGpx(source: string) {
  expect(XMLValidator.validate(source)).toBe(true);
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '@',
    htmlEntities: true,
    parseTagValue: false,
    isArray: name => ['wpt', 'trkseg', 'trkpt'].includes(name),
  }).parse(source).gpx;
}

function listChildNames(element: object) {
  return Object.keys(element).filter(name => !name.startsWith('@'));
}

it('follows the element order of the GPX 1.1 schema', () => {
  const moments = listMoments(
    { events: [buildEvent()], incidents: [] },
    formatter,
  );

  const gpx = parseGpx(
    renderGpx(buildTrip({ note: 'Roadworks' }), [buildFix()], moments),
  );

  expect(gpx).toMatchObject({
    '@version': '1.1',
    '@creator': 'Clearmile',
    '@xmlns': 'http://www.topografix.com/GPX/1/1',
  });
  expect(listChildNames(gpx)).toEqual(['metadata', 'wpt', 'trk']);
  expect(listChildNames(gpx.wpt[0])).toEqual(['time', 'name', 'desc']);
  expect(listChildNames(gpx.trk)).toEqual(['name', 'desc', 'trkseg']);
});

it('writes a point with its UTC time and its speed in m/s', () => {
  const gpx = parseGpx(
    renderGpx(buildTrip(), [buildFix({ speedKmh: 90 })], []),
  );

  expect(gpx.trk.trkseg[0].trkpt).toEqual([
    {
      '@lat': '53.350000',
      '@lon': '-6.260000',
      time: '2026-06-10T12:00:00.000Z',
      extensions: { 'gpxtpx:TrackPointExtension': { 'gpxtpx:speed': '25.00' } },
    },
  ]);
});

it('omits an unknown speed', () => {
  const gpx = parseGpx(
    renderGpx(buildTrip(), [buildFix({ speedKmh: null })], []),
  );

  expect(listChildNames(gpx.trk.trkseg[0].trkpt[0])).toEqual(['time']);
});

it("keeps coordinates in the schema's decimal notation and range", () => {
  const gpx = parseGpx(
    renderGpx(buildTrip(), [buildFix({ lat: 1e-7, lng: 179.9999999 })], []),
  );

  expect(gpx.trk.trkseg[0].trkpt[0]).toMatchObject({
    '@lat': '0.000000',
    '@lon': '-180.000000',
  });
});

it('starts a new track segment after a GPS gap', () => {
  const points = generateFixes(Array(65).fill(50)).filter(
    (_, index) => index < 2 || index >= 62,
  );

  const { trkseg } = parseGpx(renderGpx(buildTrip(), points, [])).trk;

  expect(trkseg.map(({ trkpt }: { trkpt: unknown[] }) => trkpt.length)).toEqual(
    [2, 3],
  );
});

it('writes a waypoint for each moment that has a position', () => {
  const moments = listMoments(
    {
      events: [buildEvent()],
      incidents: [buildIncident({ lat: null, lng: null })],
    },
    formatter,
  );

  const gpx = parseGpx(renderGpx(buildTrip(), [], moments));

  expect(gpx.wpt).toMatchObject([
    { name: 'Hard braking', desc: '80 → 61 km/h in 1 s' },
  ]);
});

it('keeps markup in the note and labels as text', () => {
  const text = `</name><trk> "B&Q's" ]]> 🚗`;

  const gpx = parseGpx(
    renderGpx(
      buildTrip({ note: text, startLabel: text, endLabel: 'Café' }),
      [],
      [],
    ),
  );

  expect(gpx.trk).toEqual({ name: `${text} → Café`, desc: text });
});

it('drops the characters that XML cannot hold', () => {
  const gpx = parseGpx(
    renderGpx(buildTrip({ note: 'a\u0000b\u000Bc\uD83Dd\ne' }), [], []),
  );

  expect(gpx.trk.desc).toBe('abcd\ne');
});
