import type { Database } from '../../../core/database/database';
import { getTripDirectory } from '../../../core/files/directories';
import type { Adapters } from '../../../core/interfaces/adapters.interface';
import type { PreferenceServices } from '../../preferences/preferences.services';
import type { TripServices } from '../../trips/trips.services';
import type { ChangePage } from '../interfaces/sync.interface';
import type { PulledChangeRepository } from '../repositories/pulled-change.repository';
import type { SyncApi } from '../repositories/sync-api.repository';
import { listDeletedIds } from '../utils/change-page.util';
import type { DerivedDataService, PageEffects } from './derived-data.service';
import { findLostChanges } from './lost-change.service';

export interface PullService {
  /** Applies every page after the stored cursor. An interrupted pull continues where it stopped. */
  pullChanges(): Promise<void>;
}

interface PullDependencies {
  accountDirectory: string;
  adapters: Pick<Adapters, 'crashReporter' | 'fileSystem'>;
  database: Database;
  derivedData: DerivedDataService;
  preferences: Pick<PreferenceServices, 'applyPulledPreferences'>;
  pulledChanges: PulledChangeRepository;
  syncApi: SyncApi;
  trips: Pick<TripServices, 'noteDrafts'>;
}

export function createPullService({
  accountDirectory,
  adapters,
  database,
  derivedData,
  preferences,
  pulledChanges,
  syncApi,
  trips,
}: PullDependencies): PullService {
  async function applyPage(page: ChangePage): Promise<PageEffects> {
    // Files go before rows: after a kill between the two, the same page is pulled again.
    for (const tripId of listDeletedIds(page, 'trip')) {
      trips.noteDrafts.deleteDraft(tripId);
      await adapters.fileSystem
        .deletePath(getTripDirectory(accountDirectory, tripId))
        .catch(adapters.crashReporter.reportError);
    }
    const effects = await derivedData.findPageEffects(page);
    await pulledChanges.applyPage(page);
    for (const tripId of effects.tripIdsToReconcile) {
      await derivedData.reconcileTrip(tripId);
    }
    return effects;
  }

  async function pullChanges(): Promise<void> {
    const { pullCursor, isPullIncomplete } = await pulledChanges.getSyncState();
    let page = await syncApi.fetchChanges(pullCursor);
    if (!page.isCursorKnown) {
      await pulledChanges.restartPull(
        await findLostChanges({ database, syncApi }, pullCursor),
      );
      return pullChanges();
    }
    preferences.applyPulledPreferences(page.settings);
    if (page.cursor === pullCursor && !isPullIncomplete) {
      return;
    }

    const isSinglePage = !page.hasMore && !isPullIncomplete;
    const firstPageEffects = await applyPage(page);
    while (page.hasMore) {
      page = await syncApi.fetchChanges(page.cursor);
      await applyPage(page);
    }
    await derivedData.recomputeLabelsAndReadings(
      isSinglePage ? firstPageEffects : null,
    );
    await pulledChanges.markPullComplete();
  }

  return { pullChanges };
}
