from datetime import date

from marshmallow import ValidationError, fields
from marshmallow.validate import Length, Range, Regexp

from clearmile.schemas import BaseSchema, Timestamp, TrimmedString
from clearmile.segments.schemas import VideoSegmentSchema, VideoSegmentUploadSchema
from clearmile.sync.fields import (
    BoundedList,
    Choice,
    IdentifiedSchema,
    Latitude,
    Longitude,
    NonNegativeFloat,
    NonNegativeInteger,
    RevisionedSchema,
    UploadSchema,
)
from clearmile.trips.track_points import TrackPointsSchema

SENSITIVITIES = ("low", "normal", "high")
MAX_CHILD_COUNT = 10_000
MAX_THUMBNAIL_VERTEX_COUNT = 100
MINUTES_PER_DAY = 24 * 60


def validate_calendar_date(text: str) -> None:
    try:
        date.fromisoformat(text)
    except ValueError as error:
        raise ValidationError("Not a valid date.") from error


class DrivingEventSchema(IdentifiedSchema):
    type = Choice("harsh_brake", "harsh_accel", "speeding", "phone_motion", required=True)
    timestamp_ms = Timestamp(required=True)
    lat = Latitude(required=True)
    lng = Longitude(required=True)
    severity = fields.Integer(required=True, validate=Range(1, 3))
    duration_ms = NonNegativeInteger(required=True)
    start_speed_kmh = NonNegativeFloat(required=True)
    end_speed_kmh = NonNegativeFloat(required=True)
    peak_speed_kmh = NonNegativeFloat(required=True)
    dismissed = fields.Boolean(required=True)


class DrivingEventUploadSchema(UploadSchema, DrivingEventSchema):
    pass


class IncidentSchema(IdentifiedSchema):
    source = Choice("impact", "manual", required=True)
    timestamp_ms = Timestamp(required=True)
    lat = Latitude(required=True, allow_none=True)
    lng = Longitude(required=True, allow_none=True)
    peak_g = NonNegativeFloat(required=True, allow_none=True)
    protected = fields.Boolean(required=True)


class IncidentUploadSchema(UploadSchema, IncidentSchema):
    pass


class TripValuesSchema(IdentifiedSchema):
    vehicle_id = fields.UUID(required=True)
    state = Choice("complete", "interrupted", required=True)
    started_at = Timestamp(required=True)
    ended_at = Timestamp(required=True)
    start_date = fields.String(
        required=True,
        validate=[Regexp(r"^\d{4}-\d{2}-\d{2}$"), validate_calendar_date],
        metadata={"format": "date", "description": "The phone's local day at `startedAt`."},
    )
    utc_offset_min = fields.Integer(
        required=True, validate=Range(-MINUTES_PER_DAY, MINUTES_PER_DAY)
    )
    time_zone = fields.String(required=True, validate=Length(max=100))
    start_lat = Latitude(required=True, allow_none=True)
    start_lng = Longitude(required=True, allow_none=True)
    end_lat = Latitude(required=True, allow_none=True)
    end_lng = Longitude(required=True, allow_none=True)
    distance_m = NonNegativeFloat(required=True)
    duration_s = NonNegativeInteger(required=True)
    max_speed_kmh = NonNegativeFloat(required=True)
    avg_speed_kmh = NonNegativeFloat(required=True)
    score = fields.Integer(required=True, allow_none=True, validate=Range(0, 100))
    sensitivity = Choice(*SENSITIVITIES, required=True)
    speed_cap_kmh = NonNegativeFloat(required=True, allow_none=True)
    note = fields.String(required=True, validate=Length(max=500))
    protected = fields.Boolean(required=True)
    missing_video_reason = Choice(
        "camera_denied", "camera_failed", "low_disk", required=True, allow_none=True
    )
    thumbnail_route = BoundedList(
        BoundedList(Longitude(), min_length=2, max_length=2),
        MAX_THUMBNAIL_VERTEX_COUNT,
        required=True,
        metadata={"description": "The simplified route as `[lat, lng]` pairs."},
    )


class TripSchema(TripValuesSchema, RevisionedSchema):
    updated_at = Timestamp(required=True)
    events = fields.List(fields.Nested(DrivingEventSchema), required=True)
    incidents = fields.List(fields.Nested(IncidentSchema), required=True)
    segments = fields.List(fields.Nested(VideoSegmentSchema), required=True)


class TripUploadSchema(UploadSchema, TripValuesSchema):
    points = fields.Nested(TrackPointsSchema)
    events = BoundedList(fields.Nested(DrivingEventUploadSchema), MAX_CHILD_COUNT)
    incidents = BoundedList(fields.Nested(IncidentUploadSchema), MAX_CHILD_COUNT)
    segments = BoundedList(fields.Nested(VideoSegmentUploadSchema), MAX_CHILD_COUNT)


class TripPageQuerySchema(BaseSchema):
    page = fields.Integer(load_default=1, validate=Range(1, 1_000_000))
    page_size = fields.Integer(load_default=50, validate=Range(1, 200))


class TripPageSchema(BaseSchema):
    trips = fields.List(fields.Nested(TripSchema), required=True)
    has_more = fields.Boolean(required=True)


class SavedLocationValuesSchema(BaseSchema):
    name = TrimmedString(required=True, validate=Length(1, 100))
    lat = Latitude(required=True)
    lng = Longitude(required=True)


class SavedLocationSchema(SavedLocationValuesSchema, RevisionedSchema):
    pass


class SavedLocationUploadSchema(UploadSchema, SavedLocationValuesSchema):
    pass
