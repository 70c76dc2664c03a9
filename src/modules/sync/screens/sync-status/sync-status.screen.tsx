import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  IconDisc,
  ListCard,
  PillButton,
  QueryContent,
  Screen,
  Section,
  SettingRow,
} from '../../../../shared/components';
import { QueueSection } from '../../components/queue-section.component';
import type { SyncStatus } from '../../interfaces/sync.interface';
import { describeSyncStatus } from '../../utils/sync-description.util';
import { styles } from './sync-status.style';
import { useSyncStatusViewModel } from './sync-status.view-model';

export function SyncStatusScreen(): ReactElement {
  const {
    statusQuery,
    lastSyncLabel,
    backupLabel,
    retryItems,
    getOpenHandler,
    openStorage,
  } = useSyncStatusViewModel();
  return (
    <Screen title="Sync" hasBackButton>
      <QueryContent
        query={statusQuery}
        errorTitle="Couldn't check what has synced"
      >
        {status => (
          <>
            <SummaryCard
              status={status}
              onSync={() => retryItems(status.failedItems)}
            />
            <QueueSection
              title="Couldn't sync"
              items={status.failedItems}
              getOpenHandler={getOpenHandler}
              renderAction={item => (
                <PillButton
                  label="Retry"
                  aria-label={`Retry ${item.title}`}
                  variant="secondary"
                  isDisabled={status.isOffline}
                  onPress={() => retryItems([item])}
                />
              )}
            />
            <QueueSection
              title="Waiting"
              items={status.waitingItems}
              getOpenHandler={getOpenHandler}
            />
            <Section title="Details">
              <ListCard>
                <SettingRow
                  icon="time-outline"
                  label="Last synced"
                  value={lastSyncLabel}
                />
                <SettingRow
                  icon="film-outline"
                  label="Video backup"
                  value={backupLabel}
                  onPress={openStorage}
                />
              </ListCard>
            </Section>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

interface SummaryCardProps {
  status: SyncStatus;
  onSync(): void;
}

function SummaryCard({ status, onSync }: SummaryCardProps): ReactElement {
  const { icon, tone, title, explanation } = describeSyncStatus(status);
  return (
    <Card>
      <View role="status" aria-live="polite" style={styles.summary}>
        <IconDisc icon={icon} tone={tone} size={48} />
        <View style={styles.summaryTexts}>
          <AppText variant="header">{title}</AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {explanation}
          </AppText>
        </View>
      </View>
      <Button
        label="Sync now"
        icon="sync-outline"
        isCompact
        isDisabled={status.isOffline}
        isLoading={status.isSyncing}
        onPress={onSync}
      />
    </Card>
  );
}
