/** @jest-environment node */
import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { insertSegment } from '../../../../test/factories/segment.factory';
import {
  readSyncedData,
  setUpSyncTestContext,
  storeTrip,
  type SyncedPhone,
  syncPhones,
} from '../../../../test/support/synced-phone';
import {
  pendingChanges,
  type VideoSegment,
} from '../../../core/database/schema';
import type { FileRange } from '../../../core/interfaces/file-transfer.interface';
import { RANGE_SIZE_BYTES } from '../services/segment-upload.service';

const context = setUpSyncTestContext({ ACCOUNT_QUOTA_MB: '10' });
let phone: SyncedPhone;
let tripId: string;

beforeEach(async () => {
  phone = await context.createPhone();
  phone.preferences.updatePreferences({ isBackupEnabled: true });
  tripId = (await storeTrip(phone)).id;
});

function addSegment(overrides: Partial<VideoSegment> = {}) {
  return insertSegment(phone, { tripId, sizeBytes: 1000, ...overrides });
}

/** Adds a segment of random bytes that takes three ranges. */
async function addLargeSegment() {
  const sizeBytes = 2 * RANGE_SIZE_BYTES + 1000;
  const segment = await addSegment({ sizeBytes, sha256: null });
  await phone.adapters.fileSystem.seedFile(
    segment.localUri!,
    randomBytes(sizeBytes),
  );
  return segment;
}

/** Returns the ranges sent from now on. `beforeRange` is awaited before each. */
function watchRanges(beforeRange?: (rangeIndex: number) => unknown) {
  const { fileTransfer } = phone.adapters;
  const { uploadRange } = fileTransfer;
  const ranges: FileRange[] = [];
  fileTransfer.uploadRange = async (range, target) => {
    ranges.push(range);
    await beforeRange?.(ranges.length - 1);
    return uploadRange(range, target);
  };
  return ranges;
}

/** Awaits `afterRange` once the server has a range, before the app has its response. */
function runAfterRange(afterRange: () => unknown) {
  const { fileTransfer } = phone.adapters;
  const { uploadRange } = fileTransfer;
  fileTransfer.uploadRange = (range, target) =>
    uploadRange(range, target).finally(afterRange);
}

function listRangeIndexes(ranges: FileRange[]) {
  return ranges.map(range => range.startByte / RANGE_SIZE_BYTES);
}

async function syncAndBackUp() {
  await phone.sync.syncNow();
  await phone.sync.backUpSegments();
}

async function listStates(source = phone) {
  return (await readSyncedData(source)).segments.map(segment => segment.state);
}

async function expectIdenticalBackup({ id, localUri }: VideoSegment) {
  const { fileSystem, fileTransfer } = phone.adapters;
  const downloadPath = `${localUri}.download`;
  await fileTransfer.downloadFile(
    await phone.trips.remoteTripSource.getSegmentRequest(id),
    downloadPath,
  );
  expect(await fileSystem.calculateSha256(downloadPath)).toBe(
    await fileSystem.calculateSha256(localUri!),
  );
}

it.each([
  {
    isBackupEnabled: false,
    backupWifiOnly: true,
    connectionType: 'wifi',
    expectedState: 'local',
  },
  {
    isBackupEnabled: true,
    backupWifiOnly: true,
    connectionType: 'cellular',
    expectedState: 'local',
  },
  {
    isBackupEnabled: true,
    backupWifiOnly: false,
    connectionType: 'cellular',
    expectedState: 'uploaded',
  },
] as const)(
  'leaves a segment $expectedState on $connectionType (isBackupEnabled $isBackupEnabled, backupWifiOnly $backupWifiOnly)',
  async ({ connectionType, expectedState, ...preferences }) => {
    phone.preferences.updatePreferences(preferences);
    phone.adapters.network.connectionType.setValue(connectionType);
    await addSegment();

    await syncAndBackUp();

    expect(await listStates()).toEqual([expectedState]);
  },
);

it('uploads protected segments first, and then the newest', async () => {
  const oldest = await addSegment({ index: 0 });
  const protectedSegment = await addSegment({ index: 1, protected: true });
  const newest = await addSegment({ index: 2 });
  const ranges = watchRanges();

  await syncAndBackUp();

  expect(ranges.map(range => range.path)).toEqual([
    protectedSegment.localUri,
    newest.localUri,
    oldest.localUri,
  ]);
});

describe('resumption', () => {
  it('stops on leaving Wi-Fi, and continues from there after the app is killed', async () => {
    const segment = await addLargeSegment();
    const rangesBeforeKill = watchRanges(() =>
      phone.adapters.network.connectionType.setValue('cellular'),
    );
    await syncAndBackUp();

    phone = await context.relaunchPhone(phone);
    const rangesAfterKill = watchRanges();
    await syncAndBackUp();

    expect(listRangeIndexes(rangesBeforeKill)).toEqual([0]);
    expect(listRangeIndexes(rangesAfterKill)).toEqual([1, 2]);
    await expectIdenticalBackup(segment);
  });

  it("continues from the server's offset after the server is killed", async () => {
    const segment = await addLargeSegment();
    const ranges = watchRanges(async rangeIndex => {
      if (rangeIndex === 1) {
        await context.getServer().restartServer();
        throw new Error('Connection reset');
      }
    });

    await syncAndBackUp();

    expect(listRangeIndexes(ranges)).toEqual([0, 1, 1, 2]);
    await expectIdenticalBackup(segment);
  });

  it('moves on when a file is evicted during its upload', async () => {
    await addSegment({ index: 0 });
    const evicted = await addSegment({ index: 1 });
    watchRanges(async () => {
      await phone.adapters.fileSystem.deletePath(evicted.localUri!);
      await phone.storage.videos.clearLocalFile(evicted.id);
    });

    await syncAndBackUp();

    expect(await listStates()).toEqual(['uploaded', 'deleted']);
    expect(phone.storage.backupNotice.getValue()).toBeNull();
  });
});

describe('at the quota', () => {
  const sizeBytes = 1_600_000;

  beforeEach(async () => {
    for (let index = 0; index < 6; index++) {
      await addSegment({ index, sizeBytes });
    }
    await syncAndBackUp();
  });

  it('does not upload again what the server evicted', async () => {
    await addSegment({ index: 6, sizeBytes });
    await syncAndBackUp();
    const ranges = watchRanges();

    await syncAndBackUp();

    expect(ranges).toEqual([]);
    expect(await listStates()).toEqual(['local', ...Array(6).fill('uploaded')]);
  });

  it("shows the server's refusal until there is room", async () => {
    await phone.trips.tripEditor.setTripProtected(tripId, true);
    await addSegment({
      tripId: (await storeTrip(phone)).id,
      index: 6,
      sizeBytes,
    });
    await syncAndBackUp();
    expect(phone.storage.backupNotice.getValue()).toContain(
      'cloud backup is full',
    );

    await phone.trips.tripEditor.deleteTrip(tripId);
    await syncAndBackUp();

    expect(phone.storage.backupNotice.getValue()).toBeNull();
    expect(await listStates()).toEqual(['uploaded']);
  });

  it('evicts nothing whose protection has yet to reach the server', async () => {
    await phone.trips.tripEditor.setTripProtected(tripId, true);
    await addSegment({
      tripId: (await storeTrip(phone)).id,
      index: 6,
      sizeBytes,
    });
    phone.selectFault = (_request, body) =>
      body.includes(tripId) ? 503 : null;

    await syncAndBackUp();

    expect(await listStates(await context.addPhone(phone))).toEqual([
      ...Array(6).fill('uploaded'),
      'local',
    ]);
  });
});

describe.each([true, false])(
  'video deleted before its backup is confirmed (keepsCloudCopy %s)',
  keepsCloudCopy => {
    function deleteVideo() {
      return phone.storage.deleteTripVideo(tripId, {
        keepsCloudCopy,
        keepsProtected: false,
      });
    }

    async function expectNoCopy() {
      await syncAndBackUp();
      expect(await listStates()).toEqual(['deleted']);
      const { dataDirectory } = context.getServer();
      expect(
        await readdir(
          path.join(dataDirectory, 'media', phone.accountId, tripId),
        ),
      ).toEqual([]);
    }

    it('leaves no copy when the last range was in flight', async () => {
      await addSegment();
      runAfterRange(deleteVideo);

      await syncAndBackUp();

      await expectNoCopy();
    });

    it('leaves no copy when the last response was lost and the app was killed', async () => {
      await addSegment();
      runAfterRange(() => {
        phone.adapters.network.connectionType.setValue('offline');
        throw new Error('Connection reset');
      });
      await syncAndBackUp();
      phone = await context.relaunchPhone(phone);

      await deleteVideo();

      await expectNoCopy();
    });
  },
);

describe('deleting video', () => {
  beforeEach(async () => {
    await addSegment();
    await syncAndBackUp();
  });

  it.each([
    { keepsCloudCopy: true, expectedState: 'uploaded' },
    { keepsCloudCopy: false, expectedState: 'deleted' },
  ])(
    'leaves it $expectedState on other phones when keepsCloudCopy is $keepsCloudCopy',
    async ({ keepsCloudCopy, expectedState }) => {
      const secondPhone = await context.addPhone(phone);

      await phone.storage.deleteTripVideo(tripId, {
        keepsCloudCopy,
        keepsProtected: false,
      });
      await syncPhones(phone, secondPhone);

      expect(await listStates(secondPhone)).toEqual([expectedState]);
    },
  );

  it('deletes the cloud copy while the creation of its trip is being repeated', async () => {
    await phone.database.insert(pendingChanges).values({
      entity: 'trip',
      entityId: tripId,
      recordId: tripId,
      operation: 'create',
    });

    await phone.storage.deleteTripVideo(tripId, {
      keepsCloudCopy: false,
      keepsProtected: false,
    });
    await phone.sync.syncNow();

    expect(await listStates()).toEqual(['deleted']);
  });

  it('neither deletes nor uploads again the local file of a backup that another phone deleted', async () => {
    const secondPhone = await context.addPhone(phone);
    await secondPhone.storage.deleteTripVideo(tripId, {
      keepsCloudCopy: false,
      keepsProtected: false,
    });
    await secondPhone.sync.syncNow();

    await syncAndBackUp();

    expect(await listStates()).toEqual(['local']);
    expect(phone.adapters.fileSystem.listFiles()).toHaveLength(1);
  });
});
