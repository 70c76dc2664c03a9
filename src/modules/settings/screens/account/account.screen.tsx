import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit/string';
import type { ReactElement } from 'react';

import {
  Banner,
  ListCard,
  Screen,
  Section,
  SettingRow,
} from '../../../../shared/components';
import { useAccountViewModel } from './account.view-model';
import { DisplayNameSheet } from './display-name-sheet.component';

export function AccountScreen(): ReactElement {
  const navigation = useNavigation();
  const { user, syncSummary, isEditingName, setIsEditingName } =
    useAccountViewModel();
  return (
    <Screen title="Your account" hasBackButton>
      {!user.isEmailVerified && (
        <Banner
          icon="mail-unread-outline"
          message="Verify your email to see invitations to watch other drivers."
          actionLabel="Enter your code"
          onPress={() => navigation.navigate('VerifyEmail')}
        />
      )}
      <Section title="Profile">
        <ListCard>
          <SettingRow
            icon="person-outline"
            label="Name"
            description={user.displayName}
            onPress={() => setIsEditingName(true)}
          />
          <SettingRow
            icon="mail-outline"
            label="Email"
            description={user.email}
            value={user.isEmailVerified ? 'Verified' : 'Not verified'}
          />
        </ListCard>
      </Section>
      <Section title="Security">
        <ListCard>
          <SettingRow
            icon="lock-closed-outline"
            label="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </ListCard>
      </Section>
      <Section title="Your data">
        <ListCard>
          <SettingRow
            icon="sync-outline"
            tone={syncSummary.failedCount > 0 ? 'danger' : 'primary'}
            label="Sync"
            description={upperFirst(syncSummary.description)}
            onPress={() => navigation.navigate('SyncStatus')}
          />
          <SettingRow
            icon="trash-outline"
            tone="danger"
            label="Delete account"
            description="Erases your trips and video for good"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      </Section>
      {isEditingName && (
        <DisplayNameSheet onClose={() => setIsEditingName(false)} />
      )}
    </Screen>
  );
}
