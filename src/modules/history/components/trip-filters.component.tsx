import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, SearchField } from '../../../shared/components';
import { useToday } from '../../../shared/hooks/use-today.hook';
import { SPACING } from '../../../shared/theme';
import { VehiclePickerSheet } from '../../vehicles/components/vehicle-picker-sheet.component';
import { useVehicles } from '../../vehicles/hooks/use-vehicles.hook';
import type { TripFilter } from '../interfaces/history.interface';
import { describeDateRange } from '../utils/date-range.util';
import { DateRangeSheet } from './date-range-sheet.component';

const MAX_SEARCH_LENGTH = 80;

interface TripFiltersProps {
  filter: TripFilter;
  onChange: (changes: TripFilter) => void;
}

/** The search field and filter chips. Tapping an active chip clears its filter. */
export function TripFilters({
  filter,
  onChange,
}: TripFiltersProps): ReactElement {
  const today = useToday();
  const { data: vehicles = [] } = useVehicles();
  const [openSheet, setOpenSheet] = useState<'date' | 'vehicle' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const hasDateFilter = Boolean(filter.fromDate ?? filter.toDate);
  const hasVehicleFilter = filter.vehicleId !== undefined;

  return (
    <View style={styles.filters}>
      <SearchField
        label="Search places and notes"
        value={filter.searchText ?? ''}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={searchText => onChange({ searchText })}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.chipRow}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={describeDateRange(filter, today)}
          icon="calendar-outline"
          isSelected={hasDateFilter}
          trailingIcon={hasDateFilter ? 'close' : undefined}
          onPress={() =>
            hasDateFilter
              ? onChange({ fromDate: undefined, toDate: undefined })
              : setOpenSheet('date')
          }
        />
        <View style={styles.vehicleChip}>
          <Chip
            label={
              vehicles.find(({ id }) => id === filter.vehicleId)?.name ??
              'Vehicle'
            }
            isSelected={hasVehicleFilter}
            trailingIcon={hasVehicleFilter ? 'close' : 'chevron-down'}
            onPress={() =>
              hasVehicleFilter
                ? onChange({ vehicleId: undefined })
                : setOpenSheet('vehicle')
            }
          />
        </View>
        <Chip
          label="Protected"
          role="checkbox"
          isSelected={filter.isProtected ?? false}
          onPress={() => onChange({ isProtected: !filter.isProtected })}
        />
      </ScrollView>
      {openSheet === 'date' && (
        <DateRangeSheet onClose={closeSheet} onSelect={onChange} />
      )}
      <VehiclePickerSheet
        isOpen={openSheet === 'vehicle'}
        onClose={closeSheet}
        title="Filter by vehicle"
        vehicleId={null}
        includeArchived
        onSelect={vehicleId => onChange({ vehicleId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.small },
  chipRow: { marginHorizontal: -SPACING.gutter },
  chips: { gap: SPACING.small, paddingHorizontal: SPACING.gutter },
  vehicleChip: { maxWidth: 180 },
});
