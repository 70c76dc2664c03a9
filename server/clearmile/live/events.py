"""Payloads of the relay's Socket.IO events."""

from enum import StrEnum
from typing import Any

from marshmallow import ValidationError, fields
from marshmallow.validate import OneOf, Range

from clearmile.schemas import BaseSchema, Timestamp

MAX_FRAME_BYTES = 100_000
MAX_FRAME_EDGE_PX = 1280
JPEG_START_MARKER = b"\xff\xd8"


class Denial(StrEnum):
    """Why a client may not be, or may no longer be, in a live session."""

    ENDED = "ended"
    FAILED = "failed"
    REVOKED = "revoked"


def validate_jpeg(value: Any) -> None:
    if not isinstance(value, bytes) or not value.startswith(JPEG_START_MARKER):
        raise ValidationError("Must be a binary JPEG.")
    if len(value) > MAX_FRAME_BYTES:
        raise ValidationError(f"Must have at most {MAX_FRAME_BYTES} bytes.")


class JoinEventSchema(BaseSchema):
    session_id = fields.UUID(required=True)


class FrameEventSchema(BaseSchema):
    jpeg = fields.Raw(
        required=True,
        validate=validate_jpeg,
        metadata={"description": f"A binary attachment of at most {MAX_FRAME_BYTES} bytes."},
    )
    width = fields.Integer(required=True, strict=True, validate=Range(1, MAX_FRAME_EDGE_PX))
    height = fields.Integer(required=True, strict=True, validate=Range(1, MAX_FRAME_EDGE_PX))
    timestamp_ms = Timestamp(required=True)


class TelemetryEventSchema(BaseSchema):
    speed_kmh = fields.Float(required=True, allow_none=True, validate=Range(min=0))
    lat = fields.Float(required=True, allow_none=True, validate=Range(-90, 90))
    lng = fields.Float(required=True, allow_none=True, validate=Range(-180, 180))
    camera_state = fields.String(required=True, validate=OneOf(["on", "paused", "off"]))
    timestamp_ms = Timestamp(required=True)


class ViewersEventSchema(BaseSchema):
    viewer_names = fields.List(fields.String(), required=True)


class EndedEventSchema(BaseSchema):
    reason = fields.String(required=True, validate=OneOf(["ended", "failed"]))


class RevokedEventSchema(BaseSchema):
    session_id = fields.UUID(required=True)


class EventAcknowledgementSchema(BaseSchema):
    error = fields.String(
        required=True,
        allow_none=True,
        validate=OneOf(["forbidden", "invalid_payload", "rate_limited"]),
    )


EVENT_SCHEMAS = [
    JoinEventSchema,
    FrameEventSchema,
    TelemetryEventSchema,
    ViewersEventSchema,
    EndedEventSchema,
    RevokedEventSchema,
    EventAcknowledgementSchema,
]
