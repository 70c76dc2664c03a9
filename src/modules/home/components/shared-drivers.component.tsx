import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard, ListRow, Section } from '../../../shared/components';
import { DriverRow } from '../../live/components/driver-row.component';
import { WatchNote } from '../../live/components/watch-note.component';
import type { SharedLink } from '../../live/repositories/viewer-link.repository';

interface SharedDriversProps {
  links: SharedLink[];
  isStatusKnown: boolean;
  onOpenLive: () => void;
}

/** Lets someone who only watches reach a stream from the screen that the app opens on. */
export function SharedDrivers({
  links,
  isStatusKnown,
  onOpenLive,
}: SharedDriversProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Section title="Shared with you">
      <ListCard>
        {links.map(link =>
          link.state === 'pending' ? (
            <ListRow
              key={link.id}
              icon="mail-unread-outline"
              title={link.driverName}
              subtitle="Answer their invitation in Live"
              hasChevron
              onPress={onOpenLive}
            />
          ) : (
            <DriverRow
              key={link.id}
              link={link}
              isStatusKnown={isStatusKnown}
              onWatch={() =>
                navigation.navigate('LiveWatch', { linkId: link.id })
              }
              onPress={onOpenLive}
            />
          ),
        )}
        <WatchNote />
      </ListCard>
    </Section>
  );
}
