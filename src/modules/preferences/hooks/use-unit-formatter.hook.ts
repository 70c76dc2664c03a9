import { useMemo } from 'react';

import { useAdapters } from '../../../core/adapters.context';
import {
  createUnitFormatter,
  type UnitFormatter,
} from '../../../shared/utils/unit-formatter.util';
import { usePreferences } from './use-preferences.hook';

export function useUnitFormatter(): UnitFormatter {
  const { device } = useAdapters();
  const { units } = usePreferences();
  return useMemo(
    () => createUnitFormatter(units, device.getLocale().languageTag),
    [units, device],
  );
}
