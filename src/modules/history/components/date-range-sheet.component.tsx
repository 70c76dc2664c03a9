import { type ReactElement, useState } from 'react';

import {
  Button,
  Chip,
  ChipGroup,
  DateField,
  Sheet,
} from '../../../shared/components';
import { useToday } from '../../../shared/hooks/use-today.hook';
import type { DateRange } from '../interfaces/history.interface';
import { listDatePresets } from '../utils/date-range.util';

interface DateRangeSheetProps {
  onClose: () => void;
  onSelect: (range: DateRange) => void;
}

/** Open while it is mounted. */
export function DateRangeSheet({
  onClose,
  onSelect,
}: DateRangeSheetProps): ReactElement {
  const today = useToday();
  const [range, setRange] = useState<DateRange>({});

  function selectRange(selectedRange: DateRange): void {
    onClose();
    onSelect(selectedRange);
  }

  return (
    <Sheet isOpen onClose={onClose} title="Filter by date">
      <ChipGroup label="Common periods" columnCount={2}>
        {listDatePresets(today).map(preset => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={false}
            onPress={() => selectRange(preset.range)}
          />
        ))}
      </ChipGroup>
      <DateField
        label="First day"
        placeholder="Any day"
        value={range.fromDate ?? null}
        maximumDate={range.toDate ?? today}
        onChange={fromDate => setRange({ ...range, fromDate })}
      />
      <DateField
        label="Last day"
        value={range.toDate ?? today}
        minimumDate={range.fromDate}
        maximumDate={today}
        onChange={toDate => setRange({ ...range, toDate })}
      />
      <Button label="Show trips" onPress={() => selectRange(range)} />
    </Sheet>
  );
}
