from datetime import UTC, datetime, timedelta

from marshmallow import ValidationError, fields
from marshmallow.validate import Length, Range

from clearmile.schemas import BaseSchema, Timestamp, TrimmedString
from clearmile.sync.fields import Choice, NonNegativeFloat, RevisionedSchema, UploadSchema

MIN_YEAR = 1950


def validate_latest_year(year: int) -> None:
    # The extra day covers time zones in which the new year has already begun.
    latest_year = (datetime.now(UTC) + timedelta(days=1)).year + 1
    if year > latest_year:
        raise ValidationError(f"Must be less than or equal to {latest_year}.")


class VehicleValuesSchema(BaseSchema):
    name = TrimmedString(required=True, validate=Length(1, 40))
    make = fields.String(required=True, validate=Length(max=100))
    model = fields.String(required=True, validate=Length(max=100))
    year = fields.Integer(required=True, validate=[Range(min=MIN_YEAR), validate_latest_year])
    plate = fields.String(required=True, allow_none=True, validate=Length(max=100))
    fuel_type = Choice("petrol", "diesel", "electric", "hybrid", "other", required=True)
    archived = fields.Boolean(required=True)
    created_at = Timestamp(required=True)


class VehicleSchema(VehicleValuesSchema, RevisionedSchema):
    pass


class VehicleUploadSchema(UploadSchema, VehicleValuesSchema):
    restore = fields.Boolean(
        metadata={"description": "Restores a deleted vehicle, for which this phone has a trip."}
    )


class OdometerEntryValuesSchema(BaseSchema):
    vehicle_id = fields.UUID(required=True)
    trip_id = fields.UUID(required=True, allow_none=True)
    source = Choice("manual", "trip", required=True)
    reading_km = NonNegativeFloat(
        required=True, metadata={"description": "Each phone recomputes it for a trip entry."}
    )
    distance_m = NonNegativeFloat(required=True, allow_none=True)
    recorded_at = Timestamp(required=True)


class OdometerEntrySchema(OdometerEntryValuesSchema, RevisionedSchema):
    pass


class OdometerEntryUploadSchema(UploadSchema, OdometerEntryValuesSchema):
    pass
