import {
  BACKED_UP_SEGMENT,
  buildTestTimeline,
  DELETED_SEGMENT,
  getTripTimeMs,
} from '../../../../../test/factories/timeline.factory';
import { createUnitFormatter } from '../../../../shared/utils/unit-formatter.util';
import { buildSegmentBlocks } from '../segment-bar.util';
import { buildSpeedChart } from '../speed-chart.util';
import { findAdjacentSegment, findSegmentAt } from '../timeline.util';

describe('buildTimeline', () => {
  it('keeps the time and ordinal of a segment after a deleted one and a gap', () => {
    const { segments } = buildTestTimeline([
      DELETED_SEGMENT,
      { startedAt: getTripTimeMs(200) },
    ]);

    expect(segments[1]).toMatchObject({
      ordinal: 2,
      startMs: getTripTimeMs(200),
      endMs: getTripTimeMs(260),
    });
  });

  it('tells where each file is', () => {
    const { segments } = buildTestTimeline([
      { state: 'uploaded' },
      BACKED_UP_SEGMENT,
      { localUri: null, state: 'local' },
      DELETED_SEGMENT,
    ]);

    expect(segments.map(({ location }) => location)).toEqual([
      'this_phone',
      'backup',
      'other_phone',
      'deleted',
    ]);
  });

  it('runs to the last segment when the trip ended at an earlier last movement', () => {
    expect(buildTestTimeline([{}, {}], 70).endMs).toBe(getTripTimeMs(120));
  });

  it('ends a damaged segment of unknown duration with the trip', () => {
    expect(
      buildTestTimeline([{}, { fileStatus: 'damaged', durationMs: 0 }], 70)
        .endMs,
    ).toBe(getTripTimeMs(70));
  });

  it('has a length for a trip without one', () => {
    expect(buildTestTimeline([], 0).endMs).toBe(getTripTimeMs(1));
  });
});

describe('on a timeline with a change of file at 60 s and a gap from 120.4 to 300 s', () => {
  const timeline = buildTestTimeline(
    [{}, { startedAt: getTripTimeMs(60.4) }, { startedAt: getTripTimeMs(300) }],
    360,
  );

  it.each([
    [59.9, 1],
    [60.2, 2],
    [200, undefined],
    [360, 3],
  ])('findSegmentAt %d s is segment %s', (elapsedS, expectedOrdinal) => {
    expect(findSegmentAt(timeline, getTripTimeMs(elapsedS))?.ordinal).toBe(
      expectedOrdinal,
    );
  });

  it.each([
    [30, 'previous', undefined],
    [90, 'previous', 1],
    [200, 'previous', 2],
    [200, 'next', 3],
    [330, 'next', undefined],
  ] as const)(
    'findAdjacentSegment from %d s, %s, is segment %s',
    (elapsedS, direction, expectedOrdinal) => {
      expect(
        findAdjacentSegment(timeline, getTripTimeMs(elapsedS), direction)
          ?.ordinal,
      ).toBe(expectedOrdinal);
    },
  );

  it('buildSegmentBlocks shows the gap and not the change of file', () => {
    expect(buildSegmentBlocks(timeline).map(({ kind }) => kind)).toEqual([
      'video',
      'video',
      'gap',
      'video',
    ]);
  });
});

describe('buildSegmentBlocks', () => {
  it('merges the 600 segments of a 10-hour trip by kind', () => {
    const timeline = buildTestTimeline([
      ...Array(400).fill(DELETED_SEGMENT),
      ...Array(3).fill({ protected: true }),
      ...Array(196).fill({}),
      { fileStatus: 'damaged' },
    ]);

    expect(buildSegmentBlocks(timeline).map(({ kind }) => kind)).toEqual([
      'deleted',
      'protected',
      'video',
      'damaged',
    ]);
  });
});

describe('buildSpeedChart', () => {
  const range = { startMs: 0, endMs: 4 };
  const size = { width: 40, height: 100 };
  const samples = [0, 50, null, 100, 25].map((speedKmh, timestampMs) => ({
    timestampMs,
    speedKmh,
  }));

  it('breaks the line at a GPS gap', () => {
    const chart = buildSpeedChart(
      samples,
      range,
      size,
      createUnitFormatter('metric', 'en-GB'),
    );

    expect(chart.linePath).toBe('M0,100L10,50M30,0L40,75');
  });

  it("rounds the axis up in the driver's unit", () => {
    const chart = buildSpeedChart(
      samples,
      range,
      size,
      createUnitFormatter('imperial', 'en-GB'),
    );

    expect(chart.axisMax).toBe(80);
  });
});
