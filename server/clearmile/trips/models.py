from uuid import UUID

from sqlalchemy import JSON, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from clearmile.segments.models import VideoSegment
from clearmile.sync.models import OwnedRecord, RevisionedRecord
from clearmile.trips.child_record import TripChildRecord


class DrivingEvent(TripChildRecord):
    __tablename__ = "driving_events"

    type: Mapped[str]
    timestamp_ms: Mapped[int]
    lat: Mapped[float]
    lng: Mapped[float]
    severity: Mapped[int]
    duration_ms: Mapped[int]
    start_speed_kmh: Mapped[float]
    end_speed_kmh: Mapped[float]
    peak_speed_kmh: Mapped[float]
    dismissed: Mapped[bool] = mapped_column(default=False)


class Incident(TripChildRecord):
    __tablename__ = "incidents"

    source: Mapped[str]
    timestamp_ms: Mapped[int]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    peak_g: Mapped[float | None]
    protected: Mapped[bool] = mapped_column(default=True)


class Trip(RevisionedRecord):
    """A finished trip. Its revision also covers its events, incidents and segments."""

    __tablename__ = "trips"
    __table_args__ = (
        ForeignKeyConstraint(["owner_id", "vehicle_id"], ["vehicles.owner_id", "vehicles.id"]),
        Index(None, "owner_id", "vehicle_id"),
        Index(None, "owner_id", "revision"),
        Index(None, "owner_id", "started_at", "id"),
    )

    vehicle_id: Mapped[UUID]
    state: Mapped[str]
    started_at: Mapped[int]
    ended_at: Mapped[int]
    start_date: Mapped[str]
    utc_offset_min: Mapped[int]
    time_zone: Mapped[str]
    start_lat: Mapped[float | None]
    start_lng: Mapped[float | None]
    end_lat: Mapped[float | None]
    end_lng: Mapped[float | None]
    distance_m: Mapped[float]
    duration_s: Mapped[int]
    max_speed_kmh: Mapped[float]
    avg_speed_kmh: Mapped[float]
    score: Mapped[int | None]
    sensitivity: Mapped[str]
    speed_cap_kmh: Mapped[float | None]
    note: Mapped[str] = mapped_column(default="")
    protected: Mapped[bool] = mapped_column(default=False)
    missing_video_reason: Mapped[str | None]
    thumbnail_route: Mapped[list[list[float]]] = mapped_column(JSON, default=list)
    updated_at: Mapped[int]

    events: Mapped[list[DrivingEvent]] = relationship(order_by=DrivingEvent.timestamp_ms)
    incidents: Mapped[list[Incident]] = relationship(order_by=Incident.timestamp_ms)
    segments: Mapped[list[VideoSegment]] = relationship(order_by=VideoSegment.index)


class Track(OwnedRecord):
    """All points of the trip with the same id. They are only ever written and read together."""

    __tablename__ = "tracks"
    __table_args__ = (
        ForeignKeyConstraint(
            ["owner_id", "id"], ["trips.owner_id", "trips.id"], ondelete="CASCADE"
        ),
    )

    # In the format of track_points.compress_points.
    compressed_points: Mapped[bytes]


class SavedLocation(RevisionedRecord):
    __tablename__ = "saved_locations"
    __table_args__ = (Index(None, "owner_id", "revision"),)

    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
