import { type ReactElement, useState } from 'react';

import {
  type IconName,
  ListCard,
  Section,
  SettingRow,
  ToggleRow,
} from '../../../shared/components';
import type { LatLng } from '../../../shared/utils/geo.util';
import { NameLocationSheet } from '../../locations/components/name-location-sheet.component';
import { VehiclePickerSheet } from '../../vehicles/components/vehicle-picker-sheet.component';
import { useTripEdit } from '../hooks/use-trip-edit.hook';
import type { TripDetail } from '../interfaces/trip.interface';
import {
  formatTripEnd,
  getTripEnds,
  type TripEnd,
} from '../utils/trip-title.util';

export function TripDetailsSection({
  detail: { trip, vehicle },
}: {
  detail: TripDetail;
}): ReactElement {
  const applyEdit = useTripEdit();
  const [positionToName, setPositionToName] = useState<LatLng | null>(null);
  const [isVehiclePickerOpen, setIsVehiclePickerOpen] = useState(false);
  const { start, end } = getTripEnds(trip);

  function renderEndRow(
    label: string,
    icon: IconName,
    tripEnd: TripEnd,
  ): ReactElement {
    const isUnnamed = tripEnd.label === null && tripEnd.position !== null;
    return (
      <SettingRow
        icon={icon}
        label={label}
        description={isUnnamed ? formatTripEnd(tripEnd) : undefined}
        value={isUnnamed ? 'Add a name' : formatTripEnd(tripEnd)}
        onPress={
          tripEnd.position
            ? () => setPositionToName(tripEnd.position)
            : undefined
        }
      />
    );
  }

  function moveTrip(vehicleId: string): void {
    if (vehicleId !== trip.vehicleId) {
      applyEdit({
        apply: editor => editor.moveTrip(trip.id, vehicleId),
        confirmation: 'Trip moved',
      });
    }
  }

  function setProtected(isProtected: boolean): void {
    applyEdit({
      apply: editor => editor.setTripProtected(trip.id, isProtected),
      confirmation: isProtected ? 'Trip protected' : 'Protection removed',
    });
  }

  return (
    <Section title="Details">
      <ListCard>
        {renderEndRow('Start', 'location-outline', start)}
        {renderEndRow('End', 'flag-outline', end)}
        <SettingRow
          icon="car-outline"
          label="Vehicle"
          value={vehicle.name}
          onPress={() => setIsVehiclePickerOpen(true)}
        />
        <ToggleRow
          icon="lock-closed-outline"
          label="Protect"
          description="Never auto-delete this video"
          value={trip.protected}
          onChange={setProtected}
        />
      </ListCard>
      <NameLocationSheet
        position={positionToName}
        onClose={() => setPositionToName(null)}
      />
      <VehiclePickerSheet
        isOpen={isVehiclePickerOpen}
        onClose={() => setIsVehiclePickerOpen(false)}
        title="Move trip"
        message="The trip's distance moves to the other vehicle's odometer."
        vehicleId={trip.vehicleId}
        onSelect={moveTrip}
      />
    </Section>
  );
}
