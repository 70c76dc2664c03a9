import type { ReactElement, ReactNode } from 'react';

import {
  AppText,
  type IconName,
  ListCard,
  ListRow,
  Section,
} from '../../../shared/components';
import type { QueueItem } from '../interfaces/sync.interface';

interface QueueSectionProps {
  title: string;
  items: QueueItem[];
  /** Returns the handler that opens the item's screen, if it has one. */
  getOpenHandler(item: QueueItem): (() => void) | undefined;
  renderAction?(item: QueueItem): ReactNode;
}

const KIND_ICONS: Record<QueueItem['kind'], IconName> = {
  trip: 'navigate-outline',
  vehicle: 'car-outline',
  odometerEntry: 'speedometer-outline',
  savedLocation: 'location-outline',
  settings: 'settings-outline',
};

/** The list is not virtualised. */
const MAX_ROW_COUNT = 50;

export function QueueSection({
  title,
  items,
  getOpenHandler,
  renderAction,
}: QueueSectionProps): ReactElement | null {
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListCard>
        {items.slice(0, MAX_ROW_COUNT).map(item => {
          const { key, kind, detail, reason } = item;
          const openItem = getOpenHandler(item);
          return (
            <ListRow
              key={key}
              icon={KIND_ICONS[kind]}
              tone={item.isRejected ? 'danger' : 'primary'}
              title={item.title}
              subtitle={reason ? `${detail}\n${reason}` : detail}
              onPress={openItem}
              hasChevron={openItem && !renderAction}
              action={renderAction?.(item)}
            />
          );
        })}
      </ListCard>
      {items.length > MAX_ROW_COUNT && (
        <AppText variant="caption" align="center">
          {`And ${items.length - MAX_ROW_COUNT} more`}
        </AppText>
      )}
    </Section>
  );
}
