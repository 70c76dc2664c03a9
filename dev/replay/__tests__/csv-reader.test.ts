import { parseFixes, parseMotionSamples } from '../csv-reader';

const HEADER = 'timestamp_ms,latitude,longitude,speed_mps';

describe('parseFixes', () => {
  it.each([
    ['plain CSV', `${HEADER}\n1000,53.5,-6.25,10\n`],
    [
      'a byte order mark, mixed line ends and blank rows',
      `\uFEFF${HEADER}\r\n\r\n1000,53.5,-6.25,10\n,,,\r\n`,
    ],
    [
      'semicolons and decimal commas',
      'timestamp_ms;latitude;longitude;speed_mps\n1000;53,5;-6,25;10',
    ],
    [
      'a title, and columns in another order',
      'My drive\nSpeed MPS, Longitude, Latitude, Timestamp MS, Note\n10, -6.25, 53.5, 1000, rain',
    ],
  ])('reads %s', (_format, text) => {
    expect(parseFixes(text)).toEqual([
      {
        timestampMs: 1_000,
        lat: 53.5,
        lng: -6.25,
        speedKmh: 36,
        accuracyM: null,
        heading: null,
      },
    ]);
  });

  it('reads an empty speed as unknown, not as 0', () => {
    expect(parseFixes(`${HEADER}\n1000,53.5,-6.25,`)[0].speedKmh).toBeNull();
  });

  it.each([
    ['', 'no header row'],
    [HEADER, 'no data rows'],
    [
      `${HEADER}\n1767261660,53.5,-6.25,0\n1767261661,53.5,-6.25,0`,
      'must be ascending milliseconds',
    ],
    ['timestamp_ms,accel_x\n0,1', 'missing columns: latitude, longitude'],
    [
      `${HEADER}\n1000,north,-6.25,10`,
      'line 2: latitude must be a plain number',
    ],
    [`${HEADER}\n1000,53,5,-6,25,10`, 'line 2: 6 cells, but the header has 4'],
    [
      `${HEADER}\n1.76726E+12,53.5,-6.25,10`,
      'line 2: timestamp_ms "1.76726E+12" is rounded',
    ],
  ])('rejects %j', (text, expectedMessage) => {
    expect(() => parseFixes(text)).toThrow(expectedMessage);
  });
});

it('reads motion samples without gyroscope columns', () => {
  expect(
    parseMotionSamples('timestamp_ms,accel_x,accel_y,accel_z\n20,0,0.5,9.8'),
  ).toEqual([
    {
      timestampMs: 20,
      acceleration: { x: 0, y: 0.5, z: 9.8 },
      rotationRate: null,
    },
  ]);
});
