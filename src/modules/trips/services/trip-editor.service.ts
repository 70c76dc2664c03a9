import {
  type Database,
  executeBatch,
  type WriteStatement,
} from '../../../core/database/database';
import { getTripDirectory } from '../../../core/files/directories';
import type { Adapters } from '../../../core/interfaces/adapters.interface';
import { createSerialQueue } from '../../../core/state/serial-queue';
import { calculateScore } from '../../scoring';
import type { VehicleServices } from '../../vehicles/vehicles.services';
import type { TripDetail } from '../interfaces/trip.interface';
import type { NoteDraftRepository } from '../repositories/note-draft.repository';
import {
  buildTripProtectionUpdate,
  buildWindowProtectionUpdate,
} from '../repositories/segment-protection.repository';
import type { TripRepository } from '../repositories/trip.repository';
import { countNoteCharacters, MAX_NOTE_LENGTH } from '../utils/note.util';

interface TripEditorDependencies {
  adapters: Pick<Adapters, 'fileSystem'>;
  accountDirectory: string;
  database: Database;
  noteDrafts: NoteDraftRepository;
  tripRepository: TripRepository;
  vehicles: Pick<VehicleServices, 'odometer'>;
}

/** Each method rejects if the trip does not exist or is still being recorded. */
export interface TripEditor {
  /** Also deletes the note's draft, unless the driver has typed more since. */
  saveNote(tripId: string, note: string): Promise<void>;
  setTripProtected(tripId: string, isProtected: boolean): Promise<void>;
  setIncidentProtected(
    tripId: string,
    incidentId: string,
    isProtected: boolean,
  ): Promise<void>;
  setEventDismissed(
    tripId: string,
    eventId: string,
    isDismissed: boolean,
  ): Promise<void>;
  moveTrip(tripId: string, vehicleId: string): Promise<void>;
  /** Deletes the trip with its track, events and video. Its odometer entry stays. */
  deleteTrip(tripId: string): Promise<void>;
}

type FinishedTripDetail = TripDetail & { endedAt: number };

export function createTripEditor({
  adapters,
  accountDirectory,
  database,
  noteDrafts,
  tripRepository,
  vehicles,
}: TripEditorDependencies): TripEditor {
  const runSerially = createSerialQueue();

  async function getFinishedTrip(tripId: string): Promise<FinishedTripDetail> {
    const detail = await tripRepository.getTripDetail(tripId);
    const { endedAt, state } = detail.trip;
    if (endedAt === null) {
      throw new Error(`Trip ${tripId} cannot be changed in state ${state}`);
    }
    return { ...detail, endedAt };
  }

  /** Edits derive values from the stored trip, so they run one at a time, each as one batch. */
  function editTrip(
    tripId: string,
    buildStatements: (
      detail: FinishedTripDetail,
    ) => WriteStatement[] | Promise<WriteStatement[]>,
  ): Promise<void> {
    return runSerially(async () => {
      const detail = await getFinishedTrip(tripId);
      await executeBatch(database, await buildStatements(detail));
    });
  }

  function buildProtectionUpdates({
    trip,
    incidents,
  }: TripDetail): WriteStatement[] {
    return [
      buildTripProtectionUpdate(database, trip.id),
      ...incidents.map(({ timestampMs }) =>
        buildWindowProtectionUpdate(database, timestampMs),
      ),
    ];
  }

  return {
    async saveNote(tripId, note) {
      if (countNoteCharacters(note) > MAX_NOTE_LENGTH) {
        throw new RangeError(`note exceeds ${MAX_NOTE_LENGTH} characters`);
      }
      await editTrip(tripId, () => [
        tripRepository.buildTripUpdate(tripId, { note: note.trim() }),
      ]);
      if (noteDrafts.findDraft(tripId) === note) {
        noteDrafts.deleteDraft(tripId);
      }
    },

    setTripProtected: (tripId, isProtected) =>
      editTrip(tripId, () => [
        tripRepository.buildTripUpdate(tripId, { protected: isProtected }),
      ]),

    setIncidentProtected: (tripId, incidentId, isProtected) =>
      editTrip(tripId, detail => [
        tripRepository.buildIncidentUpdate(incidentId, {
          protected: isProtected,
        }),
        ...buildProtectionUpdates(detail),
      ]),

    setEventDismissed: (tripId, eventId, isDismissed) =>
      editTrip(tripId, ({ trip, events }) => {
        const score = calculateScore({
          distanceM: trip.distanceM,
          durationS: trip.durationS,
          events: events.filter(event =>
            event.id === eventId ? !isDismissed : !event.dismissed,
          ),
        });
        return [
          tripRepository.buildEventUpdate(eventId, { dismissed: isDismissed }),
          tripRepository.buildTripUpdate(tripId, { score }),
        ];
      }),

    moveTrip: (tripId, vehicleId) =>
      editTrip(tripId, async ({ trip: { distanceM }, endedAt }) => [
        tripRepository.buildTripUpdate(tripId, { vehicleId }),
        ...(await vehicles.odometer.buildTripEntryStatements({
          tripId,
          vehicleId,
          distanceM,
          endedAt,
        })),
      ]),

    async deleteTrip(tripId) {
      await editTrip(tripId, async detail => {
        // The files go first: the next launch repairs a row without a file, but keeps a file without a row.
        await adapters.fileSystem.deletePath(
          getTripDirectory(accountDirectory, tripId),
        );
        return [
          tripRepository.buildTripDelete(tripId),
          ...buildProtectionUpdates(detail),
        ];
      });
      noteDrafts.deleteDraft(tripId);
    },
  };
}
