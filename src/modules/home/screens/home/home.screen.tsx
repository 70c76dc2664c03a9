import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  ListCard,
  ListRow,
  QueryContent,
  Screen,
  Section,
} from '../../../../shared/components';
import { RecordButton } from '../../../recording/components/record-button.component';
import { RecoveryNotice } from '../../../recording/components/recovery-notice.component';
import { StorageMeter } from '../../../storage/components/storage-meter.component';
import { SyncBanner } from '../../../sync/components/sync-banner.component';
import { VehicleSelector } from '../../../vehicles/components/vehicle-selector.component';
import { DrivingSummary } from '../../components/driving-summary.component';
import { SharedDrivers } from '../../components/shared-drivers.component';
import { useHomeViewModel } from './home.view-model';

export function HomeScreen(): ReactElement {
  const viewModel = useHomeViewModel();
  const isOnlyViewer = viewModel.sharedLinks.length > 0;

  return (
    <Screen
      title="Home"
      actions={[
        {
          icon: 'car-outline',
          label: 'Vehicles',
          onPress: viewModel.openVehicles,
        },
      ]}
    >
      <View>
        <AppText variant="heading">{viewModel.greeting}</AppText>
        <AppText variant="caption">{viewModel.dateLabel}</AppText>
      </View>
      <RecoveryNotice />
      {isOnlyViewer ? (
        <>
          <SharedDrivers
            links={viewModel.sharedLinks}
            isStatusKnown={viewModel.isLinkStatusKnown}
            onOpenLive={viewModel.openLive}
          />
          <Section title="Your own trips">
            <ListCard>
              <ListRow
                icon="car-outline"
                title="Add a vehicle to start"
                subtitle="Only needed if you record your own drives"
                hasChevron
                onPress={viewModel.openVehicleForm}
              />
            </ListCard>
          </Section>
        </>
      ) : (
        <>
          <VehicleSelector />
          <RecordButton />
        </>
      )}
      {viewModel.isNewAccount && !isOnlyViewer && (
        <ListCard>
          <ListRow
            icon="radio-outline"
            title="Only here to watch?"
            subtitle="Open Live. You don't need a vehicle."
            hasChevron
            onPress={viewModel.openLive}
          />
        </ListCard>
      )}
      {!viewModel.isNewAccount && (
        <>
          <QueryContent
            query={viewModel.summaryQuery}
            errorTitle="Couldn't load your score"
          >
            {summary => (
              <DrivingSummary
                summary={summary}
                onScorePress={viewModel.openScore}
              />
            )}
          </QueryContent>
          <StorageMeter />
        </>
      )}
      <SyncBanner />
    </Screen>
  );
}
