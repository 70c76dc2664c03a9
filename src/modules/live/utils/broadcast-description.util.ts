import type { BroadcastState } from '../interfaces/broadcast.interface';

export function describeViewers({
  viewerNames,
  hasAcceptedViewers,
}: Pick<BroadcastState, 'viewerNames' | 'hasAcceptedViewers'>): string {
  const [firstName, secondName] = viewerNames;
  switch (viewerNames.length) {
    case 0:
      return hasAcceptedViewers
        ? 'Nobody is watching'
        : 'No viewers yet. Invite one';
    case 1:
      return `${firstName} is watching`;
    case 2:
      return `${firstName} and ${secondName} are watching`;
    default:
      return `${firstName} and ${viewerNames.length - 1} others are watching`;
  }
}
