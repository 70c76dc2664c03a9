import { type ReactElement, useState } from 'react';

import {
  ChoiceSheet,
  ListCard,
  SettingRow,
  ToggleRow,
} from '../../../shared/components';
import { formatDuration } from '../../../shared/utils/time-format.util';
import {
  usePreferences,
  useUpdatePreferences,
} from '../../preferences/hooks/use-preferences.hook';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import {
  BYTES_PER_MB,
  STORAGE_LIMIT_OPTIONS_MB,
} from '../constants/storage.constant';
import { convertBytesToMinutes } from '../utils/storage-usage.util';

export function StorageSettings(): ReactElement {
  const { formatBytes } = useUnitFormatter();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false);

  const limitOptions = STORAGE_LIMIT_OPTIONS_MB.map(limitMb => {
    const limitBytes = limitMb * BYTES_PER_MB;
    const durationS = convertBytesToMinutes(limitBytes, preferences) * 60;
    return {
      value: limitMb,
      label: formatBytes(limitBytes),
      description: `${formatDuration(durationS)} at ${preferences.quality}`,
    };
  });

  return (
    <>
      <ListCard>
        <SettingRow
          icon="speedometer-outline"
          label="Video limit"
          value={formatBytes(preferences.storageLimitMb * BYTES_PER_MB)}
          onPress={() => setIsLimitSheetOpen(true)}
        />
        <ToggleRow
          icon="refresh-outline"
          label="Auto-delete oldest video"
          value={preferences.autoDelete}
          onChange={autoDelete => updatePreferences({ autoDelete })}
        />
        <ToggleRow
          icon="cloud-upload-outline"
          label="Back up to cloud"
          value={preferences.isBackupEnabled}
          onChange={isBackupEnabled => updatePreferences({ isBackupEnabled })}
        />
        <ToggleRow
          icon="wifi"
          label="Wi-Fi only"
          value={preferences.backupWifiOnly}
          isDisabled={!preferences.isBackupEnabled}
          onChange={backupWifiOnly => updatePreferences({ backupWifiOnly })}
        />
      </ListCard>
      <ChoiceSheet
        isOpen={isLimitSheetOpen}
        title="Video limit"
        message="With auto-delete on, new video replaces the oldest once you reach the limit. Protected video is never deleted."
        options={limitOptions}
        value={preferences.storageLimitMb}
        onClose={() => setIsLimitSheetOpen(false)}
        onSelect={storageLimitMb => updatePreferences({ storageLimitMb })}
      />
    </>
  );
}
