export function RecordingScreen(): null {
  return null;
}
