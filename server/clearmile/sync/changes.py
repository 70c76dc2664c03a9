"""The pull: an account's changes after a revision cursor, in pages."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, union_all

from clearmile.database import db
from clearmile.sync.models import IssuedRevision, RevisionedRecord, Tombstone
from clearmile.sync.settings import get_settings
from clearmile.trips.models import SavedLocation, Trip
from clearmile.trips.services import select_trips
from clearmile.vehicles.models import OdometerEntry, Vehicle

REVISIONED_MODELS = (Vehicle, Trip, OdometerEntry, SavedLocation, Tombstone)


@dataclass
class ChangePage:
    cursor: int
    has_more: bool
    is_cursor_known: bool
    settings: dict[str, object]
    vehicles: Sequence[Vehicle] = ()
    trips: Sequence[Trip] = ()
    odometer_entries: Sequence[OdometerEntry] = ()
    saved_locations: Sequence[SavedLocation] = ()
    tombstones: Sequence[Tombstone] = ()


def list_revisions(owner_id: UUID, cursor: int, limit: int) -> Sequence[int]:
    """Return the revisions of the first `limit` records changed after `cursor`, ascending."""
    revisions = union_all(
        *(
            select(model.revision).where(model.owner_id == owner_id, model.revision > cursor)
            for model in REVISIONED_MODELS
        )
    )
    return db.session.scalars(revisions.order_by("revision").limit(limit)).all()


def get_change_page(owner_id: UUID, cursor: int, page_size: int) -> ChangePage:
    """Return about `page_size` records: those that share a revision are never split up."""
    # The sqlite3 driver opens no transaction for reads, and these queries need one snapshot.
    db.session.commit()
    db.session.connection().exec_driver_sql("BEGIN")
    revisions = list_revisions(owner_id, cursor, page_size + 1)
    page = ChangePage(
        cursor=max(revisions[:page_size], default=cursor),
        has_more=len(revisions) > page_size,
        is_cursor_known=not cursor or bool(db.session.get(IssuedRevision, (owner_id, cursor))),
        settings=get_settings(owner_id),
    )
    if not revisions:
        return page

    def is_in_page(model: type[RevisionedRecord]) -> ColumnElement[bool]:
        return and_(model.owner_id == owner_id, model.revision.between(cursor + 1, page.cursor))

    scalars = db.session.scalars
    vehicles = scalars(select(Vehicle).filter_by(owner_id=owner_id, is_deleted=False)).all()
    vehicle_ids = {vehicle.id for vehicle in vehicles}
    entries = scalars(select(OdometerEntry).where(is_in_page(OdometerEntry))).all()
    page.odometer_entries = [entry for entry in entries if entry.vehicle_id in vehicle_ids]
    page.trips = scalars(select_trips(owner_id).where(is_in_page(Trip))).all()
    page.saved_locations = scalars(select(SavedLocation).where(is_in_page(SavedLocation))).all()
    page.tombstones = [
        *scalars(select(Tombstone).where(is_in_page(Tombstone))),
        # A stale phone can move an entry into a deleted vehicle, out of one that others still have.
        *(
            Tombstone(entity="odometerEntry", id=entry.id)
            for entry in entries
            if entry.vehicle_id not in vehicle_ids
        ),
    ]

    # A vehicle edited after its trips belongs to a later page, but the phone needs it first.
    referenced_ids = {trip.vehicle_id for trip in page.trips}
    referenced_ids |= {entry.vehicle_id for entry in page.odometer_entries}
    page.vehicles = [
        vehicle
        for vehicle in vehicles
        if cursor < vehicle.revision <= page.cursor or vehicle.id in referenced_ids
    ]
    return page
