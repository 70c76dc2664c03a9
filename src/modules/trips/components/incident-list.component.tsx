import { type ReactElement, useState } from 'react';

import type { Incident } from '../../../core/database/schema';
import { ConfirmSheet, TextButton } from '../../../shared/components';
import { useTripEdit } from '../hooks/use-trip-edit.hook';
import type { TripExporter } from '../hooks/use-trip-export.hook';
import type { TripDetail } from '../interfaces/trip.interface';
import { sortIncidentsByUrgency } from '../utils/moment.util';
import { IncidentCard } from './incident-card.component';

/** More cards would push the video off the first screen. */
const COLLAPSED_INCIDENT_COUNT = 2;

interface IncidentListProps {
  detail: TripDetail;
  exporter: TripExporter;
  onWatch: (timestampMs: number) => void;
}

export function IncidentList({
  detail: { trip, incidents },
  ...cardProps
}: IncidentListProps): ReactElement {
  const applyEdit = useTripEdit();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_INCIDENT_COUNT);
  const [incidentToUnprotect, setIncidentToUnprotect] =
    useState<Incident | null>(null);

  function setProtected(incident: Incident, isProtected: boolean): void {
    setIncidentToUnprotect(null);
    applyEdit({
      apply: editor =>
        editor.setIncidentProtected(trip.id, incident.id, isProtected),
      confirmation: isProtected ? 'Video protected' : 'Protection removed',
    });
  }

  return (
    <>
      {sortIncidentsByUrgency(incidents)
        .slice(0, visibleCount)
        .map((incident, index) => (
          <IncidentCard
            {...cardProps}
            key={incident.id}
            incident={incident}
            utcOffsetMin={trip.utcOffsetMin}
            isPrimary={index === 0}
            onToggleProtection={() =>
              incident.protected
                ? setIncidentToUnprotect(incident)
                : setProtected(incident, true)
            }
          />
        ))}
      {incidents.length > visibleCount && (
        <TextButton
          label={`Show all ${incidents.length} incidents`}
          onPress={() => setVisibleCount(Infinity)}
        />
      )}
      {incidentToUnprotect && (
        <ConfirmSheet
          isOpen
          isDestructive
          title="Unprotect this video?"
          message={
            trip.protected
              ? 'The whole trip is protected too, so its video stays until you switch that off.'
              : 'The clips around this moment can then be deleted to make room. Export the evidence first if you may need it.'
          }
          confirmLabel="Unprotect"
          cancelLabel="Keep protected"
          onConfirm={() => setProtected(incidentToUnprotect, false)}
          onClose={() => setIncidentToUnprotect(null)}
        />
      )}
    </>
  );
}
