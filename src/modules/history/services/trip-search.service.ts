import { getTableName } from 'drizzle-orm';
import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import type { AccountDatabase } from '../../../core/database/database';
import { savedLocations, trips } from '../../../core/database/schema';
import type { TripFilter } from '../interfaces/history.interface';
import type {
  HistoryRepository,
  TripCriteria,
} from '../repositories/history.repository';
import {
  createTextIndex,
  splitWords,
  type TextIndex,
} from '../utils/text-index.util';

const INDEXED_TABLE_NAMES = [trips, savedLocations].map(getTableName);

interface TripSearch {
  resolveFilter(filter: TripFilter): Promise<TripCriteria>;
}

/** Builds the text index on the first search, and drops it when a label or note may have changed. */
export function createTripSearch(
  repository: HistoryRepository,
  tableChanges: AccountDatabase['tableChanges'],
): TripSearch {
  let cachedIndex: Promise<TextIndex> | null = null;

  tableChanges.subscribe(tableNames => {
    if (INDEXED_TABLE_NAMES.some(name => tableNames.has(name))) {
      cachedIndex = null;
    }
  });

  async function loadIndex(): Promise<TextIndex> {
    try {
      const { findTexts } = createTextIndex(
        await repository.listSearchableTexts(),
      );
      // The count, every page and each further keystroke repeat the same terms.
      return { findTexts: memoize(findTexts) };
    } catch (error) {
      cachedIndex = null;
      throw error;
    }
  }

  return {
    async resolveFilter({ searchText = '', ...filter }) {
      const terms = uniq(splitWords(searchText));
      if (terms.length === 0) {
        return { ...filter, textsPerTerm: [] };
      }
      cachedIndex ??= loadIndex();
      const index = await cachedIndex;
      return {
        ...filter,
        textsPerTerm: terms.map(term => index.findTexts(term)),
      };
    },
  };
}
