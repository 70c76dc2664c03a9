from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from clearmile.clock import get_now_ms
from clearmile.sync.models import RevisionedRecord


class Vehicle(RevisionedRecord):
    __tablename__ = "vehicles"
    __table_args__ = (Index(None, "owner_id", "revision"),)

    name: Mapped[str]
    make: Mapped[str]
    model: Mapped[str]
    year: Mapped[int]
    plate: Mapped[str | None]
    fuel_type: Mapped[str]
    archived: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[int] = mapped_column(default=get_now_ms)
    # The row outlives its deletion because an offline phone may still upload a trip that needs it.
    is_deleted: Mapped[bool] = mapped_column(default=False)


class OdometerEntry(RevisionedRecord):
    __tablename__ = "odometer_entries"
    __table_args__ = (
        ForeignKeyConstraint(["owner_id", "vehicle_id"], ["vehicles.owner_id", "vehicles.id"]),
        Index(None, "owner_id", "vehicle_id"),
        Index(None, "owner_id", "revision"),
    )

    vehicle_id: Mapped[UUID]
    # Not a foreign key: an entry outlives its trip.
    trip_id: Mapped[UUID | None]
    source: Mapped[str]
    reading_km: Mapped[float]
    distance_m: Mapped[float | None]
    recorded_at: Mapped[int]
