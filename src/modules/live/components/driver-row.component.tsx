import type { ReactElement } from 'react';

import { ListRow, PillButton } from '../../../shared/components';
import { useLiveDuration } from '../hooks/use-live-duration.hook';
import type { SharedLink } from '../repositories/viewer-link.repository';

interface DriverRowProps {
  link: SharedLink;
  /** False while the list cannot be refreshed, when a cached session may have ended. */
  isStatusKnown: boolean;
  onWatch(link: SharedLink): void;
  onPress(link: SharedLink): void;
}

export function DriverRow({
  link,
  isStatusKnown,
  onWatch,
  onPress,
}: DriverRowProps): ReactElement {
  const session = isStatusKnown ? link.liveSession : null;
  const duration = useLiveDuration(session?.startedAt);
  const inactiveSubtitle = isStatusKnown ? 'Not live' : 'Status unknown';
  return (
    <ListRow
      icon={session ? 'radio' : 'person-outline'}
      tone={session ? 'danger' : 'neutral'}
      title={link.driverName}
      subtitle={
        session
          ? ['Live now', session.vehicleName, duration]
              .filter(Boolean)
              .join(' · ')
          : inactiveSubtitle
      }
      onPress={() => onPress(link)}
      action={
        <PillButton
          label="Watch"
          aria-label={`Watch ${link.driverName}`}
          isDisabled={session === null}
          onPress={() => onWatch(link)}
        />
      }
    />
  );
}
