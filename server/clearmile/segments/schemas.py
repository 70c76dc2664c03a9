from marshmallow import fields
from marshmallow.validate import Length, Range, Regexp

from clearmile.schemas import BaseSchema, Timestamp
from clearmile.sync.fields import Choice, IdentifiedSchema, NonNegativeInteger, UploadSchema

# The stored type becomes the Content-Type of a download, so it is never free text.
MEDIA_TYPES = ("video/mp4", "video/quicktime", "video/webm")
SHA256_VALIDATORS = (Length(equal=64), Regexp(r"^[0-9a-f]{64}$"))


class VideoSegmentValuesSchema(IdentifiedSchema):
    index = NonNegativeInteger(required=True)
    started_at = Timestamp(required=True)
    duration_ms = NonNegativeInteger(required=True)
    size_bytes = NonNegativeInteger(required=True)
    sha256 = fields.String(required=True, allow_none=True, validate=SHA256_VALIDATORS)
    media_type = Choice(*MEDIA_TYPES, required=True)
    file_status = Choice("closed", "damaged", required=True)
    protected = fields.Boolean(required=True)


class VideoSegmentSchema(VideoSegmentValuesSchema):
    remote_key = fields.String(
        required=True, allow_none=True, metadata={"description": "Null unless backed up."}
    )
    is_deleted = fields.Boolean(required=True)


class VideoSegmentUploadSchema(UploadSchema, VideoSegmentValuesSchema):
    is_deleted = fields.Boolean(metadata={"description": "Deletes the backup for good."})


class SegmentFileSchema(BaseSchema):
    size_bytes = fields.Integer(required=True, validate=Range(min=1))
    sha256 = fields.String(required=True, validate=SHA256_VALIDATORS)


class RangeQuerySchema(BaseSchema):
    offset_bytes = NonNegativeInteger(
        load_default=0, metadata={"description": "The position of the body within the file."}
    )


class UploadStatusSchema(BaseSchema):
    offset_bytes = NonNegativeInteger(
        required=True, metadata={"description": "The number of bytes that the server has."}
    )
    remote_key = fields.String(
        required=True, allow_none=True, metadata={"description": "Null until the file is verified."}
    )
