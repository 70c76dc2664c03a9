import { useMutation } from '@tanstack/react-query';
import { debounce } from 'es-toolkit/function';
import { useEffect, useMemo, useState } from 'react';

import { useAdapters } from '../../../core/adapters.context';
import type { Trip } from '../../../core/database/schema';
import { useTripServices } from '../trips.context';
import { countNoteCharacters, MAX_NOTE_LENGTH } from '../utils/note.util';

const SAVE_DELAY_MS = 400;

interface TripNote {
  text: string;
  status: 'unchanged' | 'unsaved' | 'saved' | 'failed';
  changeText(text: string): void;
  saveNow(): void;
}

/** Saves the note shortly after each change. Until then, or if it cannot, the text stays as a draft. */
export function useTripNote(trip: Trip): TripNote {
  const { crashReporter } = useAdapters();
  const { noteDrafts, tripEditor } = useTripServices();
  const [draft, setDraft] = useState(() => noteDrafts.findDraft(trip.id));
  const { mutate, isError } = useMutation({
    mutationFn: (note: string) => tripEditor.saveNote(trip.id, note),
    onError: error => crashReporter.reportError(error),
  });
  const scheduleSave = useMemo(
    () =>
      debounce((note: string | null) => {
        if (note !== null && countNoteCharacters(note) <= MAX_NOTE_LENGTH) {
          mutate(note);
        }
      }, SAVE_DELAY_MS),
    [mutate],
  );

  useEffect(() => scheduleSave(draft), [draft, scheduleSave]);
  useEffect(() => scheduleSave.flush, [scheduleSave]);

  function getStatus(): TripNote['status'] {
    if (draft === null) {
      return 'unchanged';
    }
    if (draft.trim() === trip.note) {
      return 'saved';
    }
    return isError ? 'failed' : 'unsaved';
  }

  return {
    text: draft ?? trip.note,
    status: getStatus(),
    changeText(text) {
      setDraft(text);
      noteDrafts.saveDraft(trip.id, text);
    },
    saveNow() {
      scheduleSave(draft);
      scheduleSave.flush();
    },
  };
}
