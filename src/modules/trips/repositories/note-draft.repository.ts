import type { KeyValueStorage } from '../../../core/interfaces/key-value-storage.interface';

/** Text that is typed and not yet saved. Writes are synchronous, so a kill loses no keystroke. */
export interface NoteDraftRepository {
  findDraft(tripId: string): string | null;
  saveDraft(tripId: string, text: string): void;
  deleteDraft(tripId: string): void;
}

export function createNoteDraftRepository(
  storage: KeyValueStorage,
): NoteDraftRepository {
  const getKey = (tripId: string): string => `trip-note-draft:${tripId}`;
  return {
    findDraft: tripId => storage.getItem(getKey(tripId)),
    saveDraft: (tripId, text) => storage.setItem(getKey(tripId), text),
    deleteDraft: tripId => storage.removeItem(getKey(tripId)),
  };
}
