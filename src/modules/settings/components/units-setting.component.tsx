import type { ReactElement } from 'react';

import { ChoiceSetting } from './choice-setting.component';

export function UnitsSetting(): ReactElement {
  return (
    <ChoiceSetting
      preferenceKey="units"
      icon="swap-horizontal-outline"
      label="Units"
      sheetMessage="Applies to every trip, odometer and export. You can switch back at any time."
      options={[
        { value: 'metric', label: 'Kilometres', description: 'km and km/h' },
        { value: 'imperial', label: 'Miles', description: 'mi and mph' },
      ]}
    />
  );
}
