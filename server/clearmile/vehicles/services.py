from uuid import UUID

from sqlalchemy import exists, select, update

from clearmile.database import db
from clearmile.errors import ApiError
from clearmile.sync.records import (
    Upload,
    apply_upload,
    begin_revision,
    delete_record,
    find_or_build_record,
    find_tombstone,
    reissue_tombstone,
    save_tombstone,
)
from clearmile.trips.models import Trip
from clearmile.vehicles.models import OdometerEntry, Vehicle


def save_vehicle(owner_id: UUID, vehicle_id: UUID, upload: Upload) -> None:
    with begin_revision(owner_id) as revision:
        vehicle = find_or_build_record(Vehicle, owner_id, vehicle_id)
        if upload.get("restore") and find_tombstone("vehicle", owner_id, vehicle_id):
            archive_deleted_vehicle(vehicle, revision)
        if reissue_tombstone("vehicle", owner_id, vehicle_id, revision):
            return
        vehicle.revision = revision
        apply_upload(vehicle, upload)
        db.session.add(vehicle)


def remove_vehicle(owner_id: UUID, vehicle_id: UUID) -> None:
    """Delete the vehicle, or archive it if it has trips."""
    with begin_revision(owner_id) as revision:
        vehicle = db.session.get(Vehicle, (owner_id, vehicle_id))
        has_trips = exists().where(Trip.owner_id == owner_id, Trip.vehicle_id == vehicle_id)
        if vehicle is not None and db.session.scalar(select(has_trips)):
            archive_deleted_vehicle(vehicle, revision)
            return
        if vehicle is not None:
            vehicle.is_deleted = True
        save_tombstone("vehicle", owner_id, vehicle_id, revision)


def archive_deleted_vehicle(vehicle: Vehicle, revision: int) -> None:
    """Return `vehicle`, archived and with its odometer entries, to the phones that deleted it."""
    vehicle.is_deleted = False
    vehicle.archived = True
    vehicle.revision = revision
    if tombstone := find_tombstone("vehicle", vehicle.owner_id, vehicle.id):
        db.session.delete(tombstone)
    db.session.execute(
        update(OdometerEntry)
        .filter_by(owner_id=vehicle.owner_id, vehicle_id=vehicle.id)
        .values(revision=revision)
    )


def get_vehicle(owner_id: UUID, vehicle_id: UUID) -> Vehicle:
    """Return the vehicle that an upload references, even if it is deleted."""
    with db.session.no_autoflush:
        vehicle = db.session.get(Vehicle, (owner_id, vehicle_id))
    if vehicle is None:
        raise ApiError(404, "vehicle_not_found", "Its vehicle isn't in your account.")
    return vehicle


def save_odometer_entry(owner_id: UUID, entry_id: UUID, upload: Upload) -> None:
    with begin_revision(owner_id) as revision:
        # Phones derive a trip entry from its trip, and would create it again after every pull.
        tombstone = find_tombstone("odometerEntry", owner_id, entry_id)
        if tombstone is not None and upload.get("source") == "trip":
            db.session.delete(tombstone)
        elif reissue_tombstone("odometerEntry", owner_id, entry_id, revision):
            return
        entry = find_or_build_record(OdometerEntry, owner_id, entry_id)
        entry.revision = revision
        apply_upload(entry, upload)
        vehicle = get_vehicle(owner_id, entry.vehicle_id)
        trip = db.session.get(Trip, (owner_id, entry_id))
        entry.vehicle_id = trip.vehicle_id if trip else vehicle.id
        db.session.add(entry)


def move_trip_entry(trip: Trip) -> None:
    """Keep the trip's odometer entry, which has the trip's id, with the trip's vehicle."""
    entry = db.session.get(OdometerEntry, (trip.owner_id, trip.id))
    if entry is not None and entry.vehicle_id != trip.vehicle_id:
        entry.vehicle_id = trip.vehicle_id
        entry.revision = trip.revision


def remove_odometer_entry(owner_id: UUID, entry_id: UUID) -> None:
    with begin_revision(owner_id) as revision:
        delete_record(OdometerEntry, owner_id, entry_id)
        save_tombstone("odometerEntry", owner_id, entry_id, revision)
