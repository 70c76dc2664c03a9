import { useAdapters } from '../../../../core/adapters.context';
import { useCurrentUser } from '../../../auth/hooks/use-current-user.hook';
import { usePermissions } from '../../../permissions/hooks/use-permissions.hook';
import type { PermissionStatuses } from '../../../permissions/services/permission.service';
import {
  usePreferences,
  useUpdatePreferences,
} from '../../../preferences/hooks/use-preferences.hook';
import { useUnitFormatter } from '../../../preferences/hooks/use-unit-formatter.hook';
import { useStorageUsage } from '../../../storage/hooks/use-storage-usage.hook';
import { useSyncSummary } from '../../../sync/hooks/use-sync-summary.hook';
import { useVehicles } from '../../../vehicles/hooks/use-vehicles.hook';

interface SettingsViewModel {
  accountName: string;
  accountSummary: string;
  vehicleSummary: string | undefined;
  storageSummary: string | undefined;
  permissionSummary: string | undefined;
  appVersion: string;
  isAlertSoundEnabled: boolean;
  setAlertSoundEnabled(isEnabled: boolean): void;
}

function summarizePermissions(statuses: PermissionStatuses): string {
  if (statuses.location !== 'granted') {
    return 'Location off';
  }
  if (statuses.camera !== 'granted') {
    return 'Camera off';
  }
  const allStatuses = Object.values(statuses);
  const grantedCount = allStatuses.filter(
    status => status === 'granted',
  ).length;
  return grantedCount === allStatuses.length
    ? 'All allowed'
    : `${grantedCount} of ${allStatuses.length} allowed`;
}

export function useSettingsViewModel(): SettingsViewModel {
  const { alertSound, config } = useAdapters();
  const user = useCurrentUser();
  const formatter = useUnitFormatter();
  const syncSummary = useSyncSummary();
  const storageUsage = useStorageUsage();
  const { statuses } = usePermissions();
  const { data: vehicles } = useVehicles();
  const { isAlertSoundEnabled } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return {
    accountName: user.displayName || 'Your account',
    accountSummary: `${user.email} · ${syncSummary.description}`,
    vehicleSummary: vehicles
      ?.filter(({ archived }) => !archived)
      .length.toString(),
    storageSummary: storageUsage.isLoaded
      ? formatter.formatBytes(storageUsage.usedBytes)
      : undefined,
    permissionSummary: statuses && summarizePermissions(statuses),
    appVersion: config.appVersion,
    isAlertSoundEnabled,
    setAlertSoundEnabled(isEnabled) {
      updatePreferences({ isAlertSoundEnabled: isEnabled });
      if (isEnabled) {
        alertSound.playAlert();
      }
    },
  };
}
