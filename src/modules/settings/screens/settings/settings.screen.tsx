import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  IconDisc,
  ListCard,
  ListRow,
  Screen,
  Section,
  SettingRow,
  ToggleRow,
} from '../../../../shared/components';
import { SignOutButton } from '../../../auth/components/sign-out-button.component';
import { AudioSetting } from '../../components/audio-setting.component';
import { QualitySetting } from '../../components/quality-setting.component';
import { SensitivitySetting } from '../../components/sensitivity-setting.component';
import { SpeedCapSetting } from '../../components/speed-cap-setting.component';
import { UnitsSetting } from '../../components/units-setting.component';
import { useSettingsViewModel } from './settings.view-model';

export function SettingsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const viewModel = useSettingsViewModel();
  return (
    <Screen title="Settings">
      <ListCard>
        <ListRow
          aria-label={`Your account: ${viewModel.accountSummary}`}
          leading={<IconDisc icon="person" size={52} />}
          title={viewModel.accountName}
          subtitle={viewModel.accountSummary}
          hasChevron
          onPress={() => navigate('Account')}
        />
      </ListCard>
      <Section title="Driving">
        <ListCard>
          <SettingRow
            icon="car-outline"
            label="Vehicles"
            value={viewModel.vehicleSummary}
            onPress={() => navigate('Vehicles')}
          />
          <SettingRow
            icon="location-outline"
            label="Saved places"
            onPress={() => navigate('SavedLocations')}
          />
          <UnitsSetting />
          <SensitivitySetting />
          <SpeedCapSetting />
          <ToggleRow
            icon="volume-medium-outline"
            label="Alert sound"
            description="A short tone for each event"
            value={viewModel.isAlertSoundEnabled}
            onChange={viewModel.setAlertSoundEnabled}
          />
        </ListCard>
      </Section>
      <Section title="Recording">
        <ListCard>
          <QualitySetting />
          <AudioSetting />
          <SettingRow
            icon="film-outline"
            label="Storage"
            value={viewModel.storageSummary}
            onPress={() => navigate('Storage')}
          />
          <SettingRow
            icon="shield-checkmark-outline"
            label="Permissions"
            value={viewModel.permissionSummary}
            onPress={() => navigate('Permissions')}
          />
        </ListCard>
      </Section>
      <ListCard>
        <SettingRow
          icon="information-circle-outline"
          label="About"
          value={viewModel.appVersion}
          onPress={() => navigate('About')}
        />
      </ListCard>
      <SignOutButton />
    </Screen>
  );
}
