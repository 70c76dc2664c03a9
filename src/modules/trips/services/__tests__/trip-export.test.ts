import { createHash } from 'node:crypto';

import { generateFixes } from '../../../../../test/factories/fix.factory';
import {
  BACKED_UP_SEGMENT,
  DELETED_SEGMENT,
  getTripTimeMs,
} from '../../../../../test/factories/timeline.factory';
import {
  createRecordedTrip,
  type RecordedTripOptions,
} from '../../../../../test/support/recorded-trip';
import {
  createUnitFormatter,
  type Units,
} from '../../../../shared/utils/unit-formatter.util';
import { DownloadError } from '../../utils/download-error.util';
import { toPlayheadMoment } from '../../utils/moment.util';
import { buildTimeline } from '../../utils/timeline.util';

const BACKUP_CONTENT = 'video from the server';
const INTACT_BACKUP = {
  ...BACKED_UP_SEGMENT,
  sha256: hashText(BACKUP_CONTENT),
};

function hashText(text: string) {
  return createHash('sha256').update(text).digest('hex');
}

async function createExportableTrip(options: RecordedTripOptions = {}) {
  const context = await createRecordedTrip(options);
  const { fileSystem, fileTransfer, shareSheet } = context.adapters;
  const response = { status: 200, body: BACKUP_CONTENT };
  jest
    .spyOn(fileTransfer, 'downloadFile')
    .mockImplementation(async (_source, path) => {
      await fileSystem.writeTextFile(path, response.body);
      return { status: response.status };
    });

  async function exportEvidence({
    elapsedS = 30,
    units = 'metric' as Units,
    isLocalOnly = false,
  } = {}) {
    await context.exports.shareEvidence(context.detail, {
      moment: toPlayheadMoment(getTripTimeMs(elapsedS)),
      formatter: createUnitFormatter(units, 'en-GB'),
      isLocalOnly,
    });
    const { files } = shareSheet.shares[0];
    const html = files[0].text;
    return { files, html, summary: html.replace(/(<[^>]*>|\s)+/g, ' ') };
  }

  const exportFirstSegment = () =>
    context.exports.shareSegment(
      context.detail,
      buildTimeline(context.detail).segments[0],
    );

  return {
    ...context,
    ...context.adapters,
    response,
    exportEvidence,
    exportFirstSegment,
  };
}

describe('shareSegment', () => {
  it('shares the original file, named by its local start time', async () => {
    const { detail, exportFirstSegment, shareSheet } =
      await createExportableTrip({
        trip: { utcOffsetMin: 780 },
        segments: [{ mediaType: 'video/quicktime' }],
      });

    await exportFirstSegment();

    expect(shareSheet.shares[0].files).toMatchObject([
      {
        path: detail.segments[0].localUri,
        fileName: 'clearmile-2026-06-11-010000-clip-1.mov',
      },
    ]);
  });

  it('downloads a segment that only the backup has', async () => {
    const { exportFirstSegment, shareSheet } = await createExportableTrip({
      segments: [INTACT_BACKUP],
    });

    await exportFirstSegment();

    expect(shareSheet.shares[0].files[0].text).toBe(BACKUP_CONTENT);
  });

  it.each([
    ['an error response', { status: 404 }],
    ['a download with the wrong SHA-256', { body: 'truncated' }],
  ])('never shares %s as video', async (_case, responseOverrides) => {
    const { exportFirstSegment, response, shareSheet } =
      await createExportableTrip({ segments: [INTACT_BACKUP] });
    Object.assign(response, responseOverrides);

    await expect(exportFirstSegment()).rejects.toThrow(DownloadError);

    expect(shareSheet.shares).toEqual([]);
  });
});

describe('shareEvidence', () => {
  it('shares the summary, the segments of the incident window and the route', async () => {
    const { exportEvidence, network } = await createExportableTrip({
      segments: Array(10).fill({}),
    });
    network.connectionType.setValue('offline');

    const { files } = await exportEvidence({ elapsedS: 310 });

    expect(files.map(({ fileName }) => fileName)).toEqual([
      'clearmile-2026-06-10-120510-summary.html',
      'clearmile-2026-06-10-120300-clip-4.mp4',
      'clearmile-2026-06-10-120400-clip-5.mp4',
      'clearmile-2026-06-10-120500-clip-6.mp4',
      'clearmile-2026-06-10-120600-clip-7.mp4',
      'clearmile-2026-06-10-120310-route.gpx',
    ]);
  });

  it('discloses no position or event from outside the incident window', async () => {
    const { exportEvidence } = await createExportableTrip({
      events: [{ timestampMs: getTripTimeMs(20) }],
    });

    const { files } = await exportEvidence({ elapsedS: 310 });

    const times = files[1].text.match(/\d\d:\d\d:\d\d/g)!.sort();
    expect([times[0], times.at(-1)]).toEqual(['12:03:10', '12:06:09']);
  });

  it('does not disclose the coordinates of an unnamed end in the title', async () => {
    const { exportEvidence } = await createExportableTrip({
      trip: { startLabel: 'Office', endLabel: null },
    });

    const { files } = await exportEvidence();

    expect(files.map(({ text }) => text)).toEqual(
      Array(2).fill(expect.stringContaining('Office → Unnamed place')),
    );
  });

  it('fails offline rather than silently leaving out a backed-up segment', async () => {
    const { exportEvidence, network } = await createExportableTrip({
      segments: [INTACT_BACKUP, {}],
    });
    network.connectionType.setValue('offline');

    await expect(exportEvidence()).rejects.toThrow(DownloadError);
  });

  it('names a backed-up segment as a gap when asked for local files only', async () => {
    const { exportEvidence } = await createExportableTrip({
      segments: [INTACT_BACKUP, {}],
    });

    const { files, summary } = await exportEvidence({ isLocalOnly: true });

    expect(files).toHaveLength(3);
    expect(summary).toContain(
      '12:00:00–12:01:00 60.0 s No video: it is in the cloud backup',
    );
  });

  it('exports a trip that has neither GPS nor video', async () => {
    const { exportEvidence } = await createExportableTrip({ fixes: [] });

    const { summary } = await exportEvidence();

    expect(summary).toContain('Position Unknown');
    expect(summary).toContain('In the video Not covered');
  });
});

describe('the evidence summary', () => {
  it("states the time in the trip's zone and in UTC", async () => {
    const { exportEvidence } = await createExportableTrip({
      trip: { utcOffsetMin: -150, timeZone: 'America/St_Johns' },
    });

    const { summary } = await exportEvidence();

    expect(summary).toContain(
      '09:30:30 (UTC-02:30) Time zone America/St_Johns',
    );
    expect(summary).toContain('2026-06-10 12:00:30 UTC');
  });

  it("states the last speed before a collision, in the driver's units", async () => {
    const fixes = generateFixes([
      ...Array(31).fill(48.3),
      ...Array(30).fill(0),
    ]);
    const { exportEvidence } = await createExportableTrip({ fixes });

    const { summary } = await exportEvidence({
      elapsedS: 30.9,
      units: 'imperial',
    });

    expect(summary).toContain(
      'Speed just before 30 mph GPS reading at 12:00:30',
    );
  });

  it("states the same position as the route's waypoint", async () => {
    const { exportEvidence } = await createExportableTrip({
      incidents: [{ timestampMs: getTripTimeMs(30) }],
    });

    const { files, summary } = await exportEvidence();

    expect(summary).toContain('Position 53.35375, -6.26000');
    expect(files[1].text).toContain('<wpt lat="53.353747" lon="-6.260000">');
  });

  it('states where the moment is in the video', async () => {
    const { exportEvidence } = await createExportableTrip({
      segments: [{}, {}],
    });

    expect((await exportEvidence({ elapsedS: 84 })).summary).toContain(
      '0:24 into clip 2',
    );
  });

  it('finds a collision in the file that it cut off, beyond its estimated duration', async () => {
    const { exportEvidence } = await createExportableTrip({
      trip: { state: 'interrupted', durationS: 100 },
      segments: [{}, { fileStatus: 'damaged', durationMs: 25_000 }],
    });

    const { summary } = await exportEvidence({ elapsedS: 100 });

    expect(summary).toContain('0:40 into clip 2');
    expect(summary).toContain('may end before the moment');
    expect(summary).not.toContain('the camera was not recording');
  });

  it('states the SHA-256 of every other file beside its name', async () => {
    const { exportEvidence } = await createExportableTrip({
      segments: [INTACT_BACKUP],
    });

    const {
      files: [, clip, route],
      summary,
    } = await exportEvidence();

    expect(summary).toContain(
      `${clip.fileName} ${hashText(clip.text)} Matches`,
    );
    expect(summary).toContain(`${route.fileName} ${hashText(route.text)}`);
  });

  it('warns of a file that has changed since it was recorded', async () => {
    const { detail, exportEvidence, fileSystem } = await createExportableTrip({
      segments: [{}],
    });
    await fileSystem.seedFile(detail.segments[0].localUri!, 'edited');

    expect((await exportEvidence()).summary).toContain(
      `${hashText('edited')} Differs`,
    );
  });

  it('lists a missing file as a gap and exports the rest', async () => {
    const { detail, exportEvidence, fileSystem } = await createExportableTrip({
      segments: [{}, {}],
    });
    await fileSystem.deletePath(detail.segments[0].localUri!);

    const { files, summary } = await exportEvidence();

    expect(files).toHaveLength(3);
    expect(summary).toContain('the file was not found on the phone');
  });

  it('lists every gap with its time, length and cause', async () => {
    const { exportEvidence } = await createExportableTrip({
      fixes: generateFixes(Array(600).fill(50)).filter(
        (_, index) => index <= 130 || index >= 140,
      ),
      segments: [
        DELETED_SEGMENT,
        { startedAt: getTripTimeMs(60.4), durationMs: 39_600 },
        { startedAt: getTripTimeMs(150), fileStatus: 'damaged' },
      ],
    });

    expect((await exportEvidence({ elapsedS: 120 })).summary).toContain(
      [
        '12:00:00–12:01:00 60.0 s No video: it was deleted before this export',
        '12:01:00–12:01:00 0.4 s No video: the camera was opening or closing a file',
        '12:01:40–12:02:30 50.0 s No video: the camera was not recording',
        '12:02:10–12:02:20 10.0 s No usable GPS reading',
        '12:02:30–12:03:00 30.0 s Video may be incomplete: the recording was cut off',
      ].join(' '),
    );
  });

  it('keeps the note, labels and vehicle as text', async () => {
    const text = '<script>alert("1 & 2")</script>';
    const { detail, exportEvidence } = await createExportableTrip({
      trip: { note: text, startLabel: text },
    });
    Object.assign(detail.vehicle, { name: text, make: text, plate: text });

    const { html } = await exportEvidence();

    expect(html).not.toContain('<script');
    expect(
      html.match(/&lt;script&gt;alert\(&quot;1 &amp; 2&quot;\)/g),
    ).toHaveLength(5);
  });

  it('refers to no other resource', async () => {
    const { exportEvidence } = await createExportableTrip({ segments: [{}] });

    expect((await exportEvidence()).html).not.toMatch(
      /src=|href=|url\(|@import|https?:/,
    );
  });
});

describe('temporary files', () => {
  it('leaves only the originals after an export', async () => {
    const { exportEvidence, fileSystem } = await createExportableTrip({
      segments: [INTACT_BACKUP, {}],
    });
    const originals = fileSystem.listFiles();

    await exportEvidence();

    expect(fileSystem.listFiles()).toEqual(originals);
  });

  it.each(['calculateSha256', 'downloadFile', 'shareFiles'])(
    'leaves only the originals when %s fails',
    async method => {
      const { exportEvidence, fileSystem, fileTransfer, shareSheet } =
        await createExportableTrip({
          segments: [INTACT_BACKUP, {}],
        });
      const originals = fileSystem.listFiles();
      const adapter = [fileSystem, fileTransfer, shareSheet].find(
        candidate => method in candidate,
      )!;
      Object.assign(adapter, {
        [method]: () => Promise.reject(new Error('ENOSPC')),
      });

      await expect(exportEvidence()).rejects.toThrow('ENOSPC');

      expect(fileSystem.listFiles()).toEqual(originals);
    },
  );

  it('removes what a killed export left behind', async () => {
    const { accountDirectory, exports, fileSystem } =
      await createExportableTrip();
    await fileSystem.seedFile(
      `${accountDirectory}/exports/killed/route.gpx`,
      'stale',
    );

    await exports.shareTextFile({
      fileName: 'trips.csv',
      mediaType: 'text/csv',
      content: 'a,b',
    });

    expect(fileSystem.listFiles()).toEqual([]);
  });

  it('keeps the files of an export that is still running', async () => {
    const { exportEvidence, exports, shareSheet } = await createExportableTrip({
      segments: [INTACT_BACKUP],
    });

    await Promise.all([
      exportEvidence(),
      exports.shareTextFile({
        fileName: 'trips.csv',
        mediaType: 'text/csv',
        content: 'a,b',
      }),
    ]);

    expect(shareSheet.shares.map(({ files }) => files.length)).toEqual([1, 3]);
  });
});
