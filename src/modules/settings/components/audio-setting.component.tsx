import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet, ToggleRow } from '../../../shared/components';
import { useFailureHandler } from '../../../shared/hooks/use-failure-handler.hook';
import { usePermissions } from '../../permissions/hooks/use-permissions.hook';
import {
  usePreferences,
  useUpdatePreferences,
} from '../../preferences/hooks/use-preferences.hook';

/** Shows as on only while the microphone is also allowed, because only then is audio recorded. */
export function AudioSetting(): ReactElement {
  const { isAudioEnabled } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { statuses, requestPermission, openSettings } = usePermissions();
  const [isRefusalOpen, setIsRefusalOpen] = useState(false);
  const { mutate: setAudioEnabled } = useMutation({
    async mutationFn(isEnabled: boolean) {
      if (isEnabled && (await requestPermission('microphone')) !== 'granted') {
        setIsRefusalOpen(true);
      } else {
        updatePreferences({ isAudioEnabled: isEnabled });
      }
    },
    onError: useFailureHandler("Couldn't ask for the microphone. Try again."),
  });
  return (
    <>
      <ToggleRow
        icon="mic-outline"
        label="Record audio"
        description="Includes what passengers say"
        value={isAudioEnabled && statuses?.microphone === 'granted'}
        onChange={setAudioEnabled}
      />
      <ConfirmSheet
        isOpen={isRefusalOpen}
        onClose={() => setIsRefusalOpen(false)}
        title="The microphone is off"
        message="Allow the microphone for Clearmile in your phone's settings, and your next trip will be recorded with sound."
        confirmLabel="Open settings"
        cancelLabel="Not now"
        onConfirm={() => {
          setIsRefusalOpen(false);
          updatePreferences({ isAudioEnabled: true });
          openSettings();
        }}
      />
    </>
  );
}
