import { type ReactElement, useState } from 'react';

import {
  Banner,
  Chip,
  ChipGroup,
  SettingRow,
  Sheet,
  showToast,
} from '../../../shared/components';
import {
  usePreferences,
  useUpdatePreferences,
} from '../../preferences/hooks/use-preferences.hook';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import {
  describeSpeedingRule,
  listSpeedCapsKmh,
} from '../utils/speed-cap.util';

export function SpeedCapSetting(): ReactElement {
  const formatter = useUnitFormatter();
  const { sensitivity, speedCapKmh } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [isOpen, setIsOpen] = useState(false);
  const formatCap = (capKmh: number | null): string =>
    capKmh === null ? 'Off' : formatter.formatSpeed(capKmh);

  function selectCap(capKmh: number | null): void {
    setIsOpen(false);
    updatePreferences({ speedCapKmh: capKmh });
    showToast(
      capKmh === null
        ? 'Speed cap turned off'
        : `Speed cap set to ${formatCap(capKmh)}`,
    );
  }

  return (
    <>
      <SettingRow
        icon="speedometer-outline"
        label="Speed cap"
        description="Your own limit for speeding"
        value={formatCap(speedCapKmh)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Speed cap"
        message="Clearmile doesn't know road speed limits. It measures speeding against this one cap, on every road, from your next trip."
      >
        <ChipGroup role="radiogroup" label="Speed cap" columnCount={3}>
          {[null, ...listSpeedCapsKmh(speedCapKmh, formatter)].map(capKmh => (
            <Chip
              key={String(capKmh)}
              role="radio"
              label={formatCap(capKmh)}
              isSelected={capKmh === speedCapKmh}
              onPress={() => selectCap(capKmh)}
            />
          ))}
        </ChipGroup>
        <Banner
          tone="primary"
          icon="information-circle-outline"
          message={describeSpeedingRule(
            { sensitivity, speedCapKmh },
            formatter,
          )}
        />
      </Sheet>
    </>
  );
}
