import type { ReactElement } from 'react';

import type { Trip } from '../../../core/database/schema';
import { Banner, TextField } from '../../../shared/components';
import { useTripNote } from '../hooks/use-trip-note.hook';
import { countNoteCharacters, MAX_NOTE_LENGTH } from '../utils/note.util';

/** Has no `maxLength`, which would silently cut pasted text. */
export function NoteField({ trip }: { trip: Trip }): ReactElement {
  const { text, status, changeText, saveNow } = useTripNote(trip);
  const characterCount = countNoteCharacters(text);
  const counter = `${characterCount} of ${MAX_NOTE_LENGTH} characters`;
  const hint = status === 'saved' ? `${counter} · Saved` : counter;
  return (
    <>
      <TextField
        label="Note"
        placeholder="Add a note"
        multiline
        value={text}
        onChangeText={changeText}
        onBlur={saveNow}
        hint={status === 'unchanged' ? undefined : hint}
        error={
          characterCount > MAX_NOTE_LENGTH
            ? `${counter}. Shorten the note to save it.`
            : undefined
        }
      />
      {status === 'failed' && (
        <Banner
          tone="danger"
          message="Couldn't save the note. Your text is kept here."
          actionLabel="Try again"
          onPress={saveNow}
        />
      )}
    </>
  );
}
