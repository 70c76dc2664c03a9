import type { ReactElement } from 'react';

import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { calculateThresholds, type Sensitivity } from '../../scoring';
import { ChoiceSetting } from './choice-setting.component';

const SENSITIVITIES: { value: Sensitivity; label: string; summary: string }[] =
  [
    { value: 'low', label: 'Low', summary: 'More forgiving' },
    { value: 'normal', label: 'Normal', summary: 'Suits most drivers' },
    { value: 'high', label: 'High', summary: 'Stricter' },
  ];

export function SensitivitySetting(): ReactElement {
  const { convertFromKm, formatNumber, speedUnit } = useUnitFormatter();
  const options = SENSITIVITIES.map(({ value, label, summary }) => {
    const { harshChangeKmhPerS } = calculateThresholds({
      sensitivity: value,
      speedCapKmh: null,
    });
    const speedChange = formatNumber(convertFromKm(harshChangeKmhPerS), 1);
    return {
      value,
      label,
      description: `${summary}. Counts speed changes over ${speedChange} ${speedUnit} in a second.`,
    };
  });
  return (
    <ChoiceSetting
      preferenceKey="sensitivity"
      icon="pulse-outline"
      label="Score sensitivity"
      description="How strictly trips are scored"
      sheetMessage="Sets how easily braking, acceleration and speeding cost points. It applies from your next trip, and past scores stay as they are."
      options={options}
    />
  );
}
