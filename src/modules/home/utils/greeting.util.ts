export function getGreeting(nowMs: number): string {
  const hour = new Date(nowMs).getHours();
  if (hour < 4 || hour >= 18) {
    return 'Good evening';
  }
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}
