from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.sqlite import insert
from sqlalchemy.orm import subqueryload

from clearmile.clock import get_now_ms
from clearmile.database import db
from clearmile.errors import ApiError
from clearmile.segments.files import delete_trip_directory
from clearmile.segments.models import VideoSegment
from clearmile.segments.quota import discard_backup
from clearmile.sync.records import (
    Upload,
    apply_upload,
    begin_revision,
    check_required_columns,
    delete_record,
    find_or_build_record,
    reissue_tombstone,
    save_tombstone,
)
from clearmile.trips.child_record import TripChildRecord
from clearmile.trips.models import DrivingEvent, Incident, SavedLocation, Track, Trip
from clearmile.trips.track_points import (
    TrackPoints,
    build_empty_points,
    compress_points,
    decompress_points,
)
from clearmile.vehicles.services import archive_deleted_vehicle, get_vehicle, move_trip_entry

CHILD_MODELS: dict[str, type[TripChildRecord]] = {
    "events": DrivingEvent,
    "incidents": Incident,
    "segments": VideoSegment,
}


@dataclass
class TripPage:
    trips: Sequence[Trip]
    has_more: bool


def save_trip(owner_id: UUID, upload: Upload) -> None:
    """Create or edit a trip and its child records in one transaction."""
    points = upload.get("points")
    # Compressed before the transaction, which holds the database's only write lock.
    compressed_points = compress_points(points) if points and points["lat"] else None

    with begin_revision(owner_id) as revision:
        if reissue_tombstone("trip", owner_id, upload["id"], revision):
            return
        trip = find_or_build_record(Trip, owner_id, upload["id"])
        trip.revision = revision
        trip.updated_at = get_now_ms()
        apply_upload(trip, upload)
        vehicle = get_vehicle(owner_id, trip.vehicle_id)
        if vehicle.is_deleted:
            archive_deleted_vehicle(vehicle, revision)
        db.session.add(trip)
        db.session.flush()
        move_trip_entry(trip)

        for name, model in CHILD_MODELS.items():
            if child_uploads := upload.get(name):
                save_child_records(trip, model, child_uploads)
        if compressed_points is not None:
            insert_missing_track(trip, compressed_points)
        if any(segment.get("is_deleted") for segment in upload.get("segments", [])):
            discard_deleted_backups(trip)


def insert_missing_track(trip: Trip, compressed_points: bytes) -> None:
    db.session.execute(
        insert(Track)
        .values(owner_id=trip.owner_id, id=trip.id, compressed_points=compressed_points)
        .on_conflict_do_nothing()
    )


def discard_deleted_backups(trip: Trip) -> None:
    for segment in trip.segments:
        if segment.is_deleted and segment.backup:
            discard_backup(segment)


def save_child_records(trip: Trip, model: type[TripChildRecord], uploads: list[Upload]) -> None:
    uploads_by_id = {upload["id"]: upload for upload in uploads}
    stored_records = db.session.scalars(
        select(model).where(model.owner_id == trip.owner_id, model.id.in_(uploads_by_id))
    ).all()
    for record in stored_records:
        if record.trip_id != trip.id:
            raise ApiError(409, "id_conflict", "Part of this trip belongs to another trip.")
        apply_upload(record, uploads_by_id.pop(record.id))

    keys = {"owner_id": trip.owner_id, "trip_id": trip.id}
    new_rows = [upload | keys for upload in uploads_by_id.values()]
    for row in new_rows:
        check_required_columns(model, row)
    if new_rows:
        db.session.execute(insert(model), new_rows, execution_options={"render_nulls": True})


def remove_trip(owner_id: UUID, trip_id: UUID) -> None:
    with begin_revision(owner_id) as revision:
        delete_record(Trip, owner_id, trip_id)
        save_tombstone("trip", owner_id, trip_id, revision)
        # Before the commit: after a crash here the phone repeats the request, so no file is left.
        delete_trip_directory(owner_id, trip_id)


def select_trips(owner_id: UUID) -> Select[Trip]:
    """Select an account's trips with their child records and without their points."""
    return (
        select(Trip)
        .filter_by(owner_id=owner_id)
        .options(
            subqueryload(Trip.events), subqueryload(Trip.incidents), subqueryload(Trip.segments)
        )
    )


def get_trip_page(owner_id: UUID, page: int, page_size: int) -> TripPage:
    trips = db.session.scalars(
        select_trips(owner_id)
        .order_by(Trip.started_at.desc(), Trip.id.desc())
        .offset((page - 1) * page_size)
        .limit(page_size + 1)
    ).all()
    return TripPage(trips=trips[:page_size], has_more=len(trips) > page_size)


def load_points(owner_id: UUID, trip_id: UUID) -> TrackPoints:
    if db.session.get(Trip, (owner_id, trip_id)) is None:
        raise ApiError(404, "trip_not_found", "This trip isn't in your account.")
    track = db.session.get(Track, (owner_id, trip_id))
    return decompress_points(track.compressed_points) if track else build_empty_points()


def save_location(owner_id: UUID, location_id: UUID, upload: Upload) -> None:
    with begin_revision(owner_id) as revision:
        if reissue_tombstone("savedLocation", owner_id, location_id, revision):
            return
        location = find_or_build_record(SavedLocation, owner_id, location_id)
        location.revision = revision
        apply_upload(location, upload)
        db.session.add(location)


def remove_location(owner_id: UUID, location_id: UUID) -> None:
    with begin_revision(owner_id) as revision:
        delete_record(SavedLocation, owner_id, location_id)
        save_tombstone("savedLocation", owner_id, location_id, revision)
