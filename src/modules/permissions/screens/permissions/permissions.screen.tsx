import type { ReactElement } from 'react';

import { AppText, Banner, Button, Screen } from '../../../../shared/components';
import { PermissionList } from '../../components/permission-list.component';
import { usePermissions } from '../../hooks/use-permissions.hook';

export function PermissionsScreen(): ReactElement {
  const { statuses, openSettings } = usePermissions();
  return (
    <Screen title="Permissions" hasBackButton>
      {statuses && statuses.location !== 'granted' && (
        <Banner
          icon="navigate-outline"
          message="Trips can't be recorded until you allow precise location."
        />
      )}
      {statuses?.location === 'granted' && statuses.camera !== 'granted' && (
        <Banner
          icon="videocam-off-outline"
          message="Trips are recorded without video until you allow the camera."
        />
      )}
      <PermissionList />
      <Button
        label="Open phone settings"
        variant="secondary"
        icon="open-outline"
        onPress={openSettings}
      />
      <AppText variant="caption" align="center">
        Clearmile uses these only while you record. You can turn any of them off
        in your phone's settings.
      </AppText>
    </Screen>
  );
}
