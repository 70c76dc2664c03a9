import type { ReactElement } from 'react';

import { Button, Sheet } from '../../../shared/components';
import type { SharedLink } from '../repositories/viewer-link.repository';

interface DriverSheetProps {
  link: SharedLink;
  onWatch(link: SharedLink): void;
  onLeave(link: SharedLink): void;
  onClose(): void;
}

export function DriverSheet({
  link,
  onWatch,
  onLeave,
  onClose,
}: DriverSheetProps): ReactElement {
  return (
    <Sheet
      isOpen
      title={link.driverName}
      message={`${link.driverEmail} shares their live drives with you.`}
      onClose={onClose}
    >
      {link.liveSession && (
        <Button label="Watch live" icon="play" onPress={() => onWatch(link)} />
      )}
      <Button
        label="Leave this driver"
        icon="exit-outline"
        variant="danger"
        onPress={() => onLeave(link)}
      />
    </Sheet>
  );
}
