import { insertSegment } from '../../../test/factories/segment.factory';
import { insertTrip } from '../../../test/factories/trip.factory';
import { launchSignedIn, USER_ID } from '../../../test/support/auth-services';
import { getAccountDirectory } from '../../core/files/directories';
import { createAccountManager } from '../account-manager';

async function launchOffline() {
  const { adapters, ...auth } = await launchSignedIn();
  adapters.network.connectionType.setValue('offline');
  const manager = createAccountManager(adapters);
  return {
    adapters,
    closeAccount: manager.closeAccount,
    deleteLocalData: () => manager.deleteLocalData(USER_ID),
    openAccount: () => manager.openAccount(USER_ID, auth),
  };
}

it('deletes at launch the temporary files of an export that was killed', async () => {
  const { adapters, closeAccount, openAccount } = await launchOffline();
  await adapters.fileSystem.seedFile(
    `${getAccountDirectory(USER_ID)}/exports/killed/clip-1.mp4`,
    30e6,
  );

  await openAccount();
  await adapters.clock.advanceTime(0);
  await closeAccount();

  expect(adapters.fileSystem.listFiles()).toEqual([]);
});

it('opens after a kill although the database cannot be written', async () => {
  const { adapters, closeAccount, openAccount } = await launchOffline();
  const { database } = await openAccount();
  const trip = await insertTrip(database, {
    state: 'recording',
    endedAt: null,
  });
  await closeAccount();
  const { openDatabase } = adapters.sqlite;
  adapters.sqlite.openDatabase = async name => {
    const driver = await openDatabase(name);
    await driver.executeQuery({ sql: 'PRAGMA query_only = ON', params: [] });
    return driver;
  };

  const { trips } = await openAccount();

  expect(await trips.tripRepository.findTripDetail(trip.id)).not.toBeNull();
  await closeAccount();
});

it('closes the account without waiting for segments to be hashed', async () => {
  const { adapters, closeAccount, openAccount } = await launchOffline();
  const account = await openAccount();
  const { id: tripId } = await insertTrip(account.database);
  await insertSegment({ ...account, adapters }, { tripId, sha256: null });
  adapters.fileSystem.calculateSha256 = () => new Promise(() => {});
  await account.recording.prepareRecording();
  const closeConnection = jest.spyOn(account.sqlDriver, 'closeConnection');

  closeAccount();
  await adapters.clock.advanceTime(0);

  expect(closeConnection).toHaveBeenCalled();
});

it('deletes the copies of shared video with the local data', async () => {
  const { adapters, deleteLocalData } = await launchOffline();
  const path = `${getAccountDirectory(USER_ID)}/clip.mp4`;
  await adapters.fileSystem.seedFile(path, 30e6);
  await adapters.shareSheet.shareFiles(
    [{ path, fileName: 'clip.mp4', mediaType: 'video/mp4' }],
    'Clip',
  );

  await deleteLocalData();

  expect(adapters.shareSheet.shares).toEqual([]);
});
