export const MAX_NOTE_LENGTH = 500;

/** Counts code points, as the server does. */
export function countNoteCharacters(note: string): number {
  return Array.from(note).length;
}
