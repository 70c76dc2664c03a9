import type { ReactElement } from 'react';

import {
  Banner,
  Button,
  ListCard,
  ListRow,
  Screen,
  Section,
} from '../../../../shared/components';
import { useDeleteAccountViewModel } from './delete-account.view-model';
import { DeletionSheet } from './deletion-sheet.component';

export function DeleteAccountScreen(): ReactElement {
  const {
    protectedVideoSize,
    isRecording,
    isConfirming,
    setIsConfirming,
    openHistory,
  } = useDeleteAccountViewModel();
  return (
    <Screen title="Delete account" hasBackButton>
      {protectedVideoSize ? (
        <Banner
          icon="lock-closed-outline"
          message={`You have ${protectedVideoSize} of protected video. It will be erased too, so export what you may need.`}
        />
      ) : null}
      <Section title="Export first">
        <ListCard>
          <ListRow
            icon="lock-closed-outline"
            tone="warning"
            title="Protected video"
            subtitle="Open a trip to share its clips"
            hasChevron
            onPress={() => openHistory({ isProtected: true })}
          />
          <ListRow
            icon="document-text-outline"
            title="Trip log"
            subtitle="Export it from History as a spreadsheet"
            hasChevron
            onPress={() => openHistory({ isProtected: false })}
          />
        </ListCard>
      </Section>
      <Section title="What will be erased">
        <ListCard>
          <ListRow
            icon="phone-portrait-outline"
            tone="danger"
            title="On this phone, right away"
            subtitle="Trips, video, vehicles and settings"
          />
          <ListRow
            icon="cloud-outline"
            tone="danger"
            title="In the cloud, within 30 days"
            subtitle="Your account, trips and backed-up clips"
          />
          <ListRow
            icon="people-outline"
            tone="danger"
            title="Live sharing, right away"
            subtitle="Your viewers, and drivers you watch"
          />
        </ListCard>
      </Section>
      {isRecording && (
        <Banner message="Stop the recording before you delete your account." />
      )}
      <Button
        label="Delete my account"
        variant="danger"
        icon="trash-outline"
        isDisabled={isRecording}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeletionSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
