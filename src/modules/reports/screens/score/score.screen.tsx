export function ScoreScreen(): null {
  return null;
}
