export function LiveWatchScreen(): null {
  return null;
}
