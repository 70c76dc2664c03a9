"""Track points as parallel arrays: their schema and their stored form."""

import math
import struct
import zlib
from typing import Any

from marshmallow import ValidationError, fields, validates_schema
from marshmallow.validate import Length, Range

from clearmile.errors import ApiError
from clearmile.schemas import MAX_TIMESTAMP_MS, BaseSchema
from clearmile.sync.fields import MAX_SAFE_INTEGER

MAX_POINT_COUNT = 200_000
# The order is part of the stored format.
STORED_COLUMNS = ("timestamp_deltas_ms", "lat", "lng", "speed_kmh", "accuracy_m", "heading")

TrackPoints = dict[str, list[float | None]]


class NumberArray(fields.List[Any]):
    """A list of numbers within ±`limit`, validated as a whole instead of by one field call each."""

    def __init__(
        self, limit: int, *, is_integer: bool = False, allow_null: bool = False, **kwargs: Any
    ) -> None:
        item_class = fields.Integer if is_integer else fields.Float
        item_field = item_class(allow_none=allow_null, validate=Range(-limit, limit))
        super().__init__(item_field, required=True, validate=Length(max=MAX_POINT_COUNT), **kwargs)
        self.limit = limit
        self.is_integer = is_integer

    def _deserialize(self, value: Any, *_args: Any, **_kwargs: Any) -> list[Any]:
        if not isinstance(value, list):
            raise self.make_error("invalid")
        if len(value) > MAX_POINT_COUNT:
            message = f"This trip is over the limit of {MAX_POINT_COUNT:,} GPS points."
            raise ApiError(413, "too_many_points", message)
        numbers = [item for item in value if item is not None] if self.inner.allow_none else value
        if not set(map(type, numbers)) <= ({int} if self.is_integer else {int, float}):
            raise self.inner.make_error("invalid")
        # NaN can hide from max(), but it propagates through sum().
        if not max(map(abs, numbers), default=0) <= self.limit or math.isnan(sum(numbers)):
            raise ValidationError(f"Every item must be between {-self.limit} and {self.limit}.")
        return value

    def _serialize(self, value: Any, *_args: Any, **_kwargs: Any) -> Any:
        return list(map(int, value)) if self.is_integer else value


class TrackPointsSchema(BaseSchema):
    """Every fix in order of arrival. GPS faults, such as a backward timestamp, are valid."""

    timestamp_deltas_ms = NumberArray(
        MAX_TIMESTAMP_MS,
        is_integer=True,
        metadata={"description": "Time since the previous point. The first is since the epoch."},
    )
    lat = NumberArray(90)
    lng = NumberArray(180)
    speed_kmh = NumberArray(MAX_SAFE_INTEGER, allow_null=True)
    accuracy_m = NumberArray(MAX_SAFE_INTEGER, allow_null=True)
    heading = NumberArray(MAX_SAFE_INTEGER, allow_null=True)

    @validates_schema
    def validate_equal_lengths(self, points: TrackPoints, **_kwargs: Any) -> None:
        if len({len(values) for values in points.values()}) > 1:
            raise ValidationError("All arrays must have the same length.")


def compress_points(points: TrackPoints) -> bytes:
    """Pack the arrays of STORED_COLUMNS as little-endian doubles, with NaN for null."""
    values = [
        math.nan if value is None else value for name in STORED_COLUMNS for value in points[name]
    ]
    return zlib.compress(struct.pack(f"<{len(values)}d", *values), zlib.Z_BEST_SPEED)


def decompress_points(compressed_points: bytes) -> TrackPoints:
    values = [
        None if math.isnan(value) else value
        for (value,) in struct.iter_unpack("<d", zlib.decompress(compressed_points))
    ]
    point_count = len(values) // len(STORED_COLUMNS)
    return {
        name: values[index * point_count : (index + 1) * point_count]
        for index, name in enumerate(STORED_COLUMNS)
    }


def build_empty_points() -> TrackPoints:
    return {name: [] for name in STORED_COLUMNS}
