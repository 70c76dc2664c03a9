from uuid import UUID

from flask import Response, request, send_file
from flask_jwt_extended import current_user, jwt_required
from werkzeug.exceptions import LengthRequired

from clearmile.openapi import Blueprint
from clearmile.segments import services
from clearmile.segments.files import get_segment_path
from clearmile.segments.schemas import (
    MEDIA_TYPES,
    RangeQuerySchema,
    SegmentFileSchema,
    UploadStatusSchema,
)

BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}
VIDEO_CONTENT = dict.fromkeys(MEDIA_TYPES, BINARY_CONTENT)

blueprint = Blueprint("segments", __name__)


@blueprint.post("/segments/<uuid:segment_id>/upload")
@jwt_required()
@blueprint.arguments(SegmentFileSchema, as_kwargs=True)
@blueprint.response(200, UploadStatusSchema)
def start_segment_upload(segment_id: UUID, size_bytes: int, sha256: str) -> services.UploadStatus:
    """Start or resume the upload of a synced segment's file."""
    return services.start_upload(current_user.id, segment_id, size_bytes, sha256)


@blueprint.put("/segments/<uuid:segment_id>")
@jwt_required()
@blueprint.doc(requestBody={"content": {"application/octet-stream": BINARY_CONTENT}})
@blueprint.arguments(RangeQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, UploadStatusSchema)
def upload_segment_range(segment_id: UUID, offset_bytes: int) -> services.UploadStatus:
    """Upload a byte range of a started upload. The last range triggers the SHA-256 check."""
    request.max_content_length = services.MAX_SEGMENT_BYTES
    if request.content_length is None:
        raise LengthRequired
    return services.receive_range(
        current_user.id, segment_id, offset_bytes, request.content_length, request.stream
    )


@blueprint.get("/segments/<uuid:segment_id>")
@jwt_required()
@blueprint.doc(
    responses={
        200: {"description": "The whole file", "content": VIDEO_CONTENT},
        206: {"description": "The range named by the Range header", "content": VIDEO_CONTENT},
    }
)
def download_segment(segment_id: UUID) -> Response:
    """Play or download a backed-up segment."""
    segment = services.get_backed_up_segment(current_user.id, segment_id)
    response = send_file(get_segment_path(segment), mimetype=segment.media_type)
    response.cache_control.private = True
    return response
