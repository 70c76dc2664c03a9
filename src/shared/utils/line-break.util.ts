const NO_BREAK_SPACE = '\u00A0';
const QUANTITY_PATTERN = /(\d) (?=(?:km|mph|mi|m|ft|h|min|s|g|MB|GB)\b)/g;

/** Prevents a line break between each number in `text` and its unit. */
export function attachUnits(text: string): string {
  return text.replace(QUANTITY_PATTERN, `$1${NO_BREAK_SPACE}`);
}
