"""Resumable segment uploads. The size of the file on disk is the upload's offset."""

from dataclasses import dataclass
from pathlib import Path
from typing import IO
from uuid import UUID

from clearmile.clock import get_now_ms
from clearmile.config import BYTES_PER_MB
from clearmile.database import db
from clearmile.errors import ApiError
from clearmile.segments.files import flush_and_hash_file, get_segment_path, write_range
from clearmile.segments.models import SegmentBackup, VideoSegment
from clearmile.segments.quota import discard_backup, reserve_quota, set_trip_revision
from clearmile.sync.records import begin_revision

MAX_SEGMENT_BYTES = 256 * BYTES_PER_MB


@dataclass
class UploadStatus:
    offset_bytes: int
    remote_key: str | None


class UploadConflictError(ApiError):
    """The request does not match the upload's state. The client starts or resumes it again."""

    def __init__(self) -> None:
        super().__init__(409, "upload_conflict", "The backup of this clip was interrupted.")


def get_segment(owner_id: UUID, segment_id: UUID) -> VideoSegment:
    segment = db.session.get(VideoSegment, (owner_id, segment_id))
    if segment is None:
        raise ApiError(404, "segment_not_found", "This clip isn't in your account.")
    return segment


def start_upload(owner_id: UUID, segment_id: UUID, size_bytes: int, sha256: str) -> UploadStatus:
    """Reserve quota for the segment's file, or report how much of it has already arrived."""
    if size_bytes > MAX_SEGMENT_BYTES:
        message = f"This clip is over the limit of {MAX_SEGMENT_BYTES // BYTES_PER_MB} MB."
        raise ApiError(413, "segment_too_large", message)

    with begin_revision(owner_id) as revision:
        segment = get_segment(owner_id, segment_id)
        if segment.is_deleted:
            message = "Clips that you deleted from your backup aren't backed up again."
            raise ApiError(410, "segment_deleted", message)
        path = get_segment_path(segment)
        backup = segment.backup
        if backup and backup.is_complete and path.exists():
            return UploadStatus(backup.size_bytes, segment.remote_key)
        if backup is None or (backup.size_bytes, backup.sha256) != (size_bytes, sha256):
            discard_backup(segment)
            reserve_quota(segment, size_bytes, revision)
            backup = segment.backup = SegmentBackup(size_bytes=size_bytes, sha256=sha256)
        backup.resumed_at = get_now_ms()
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch()
        offset_bytes = path.stat().st_size

    if offset_bytes < size_bytes:
        return UploadStatus(offset_bytes, remote_key=None)
    return complete_upload(owner_id, segment_id, path)


def receive_range(
    owner_id: UUID, segment_id: UUID, offset_bytes: int, length_bytes: int, stream: IO[bytes]
) -> UploadStatus:
    """Write `stream` at `offset_bytes`, and verify the file once its last byte has arrived."""
    segment = get_segment(owner_id, segment_id)
    if segment.backup is None:
        raise UploadConflictError
    size_bytes = segment.backup.size_bytes
    if segment.backup.is_complete:
        return UploadStatus(size_bytes, segment.remote_key)
    if offset_bytes + length_bytes > size_bytes:
        raise ApiError(413, "range_too_large", "This clip is larger than its declared size.")

    path = get_segment_path(segment)
    # Returns the connection to the pool for as long as a slow link takes to send the body.
    db.session.rollback()
    try:
        if offset_bytes > path.stat().st_size:
            raise UploadConflictError
        write_range(path, offset_bytes, stream)
        received_bytes = path.stat().st_size
        if received_bytes < size_bytes:
            return UploadStatus(received_bytes, remote_key=None)
        return complete_upload(owner_id, segment_id, path)
    except FileNotFoundError as error:
        # Another request deleted the trip or evicted the upload.
        raise UploadConflictError from error


def complete_upload(owner_id: UUID, segment_id: UUID, path: Path) -> UploadStatus:
    # Hashed before the transaction, which holds the database's only write lock.
    actual_sha256 = flush_and_hash_file(path)
    with begin_revision(owner_id) as revision:
        segment = get_segment(owner_id, segment_id)
        if segment.backup and segment.backup.sha256 == actual_sha256:
            segment.backup.resumed_at = None
            segment.sha256 = segment.sha256 or actual_sha256
            set_trip_revision(segment, revision)
            return UploadStatus(segment.backup.size_bytes, segment.remote_key)
        discard_backup(segment)
    raise ApiError(422, "checksum_mismatch", "The uploaded clip didn't match the original.")


def get_backed_up_segment(owner_id: UUID, segment_id: UUID) -> VideoSegment:
    segment = get_segment(owner_id, segment_id)
    if segment.remote_key is None or not get_segment_path(segment).exists():
        raise ApiError(404, "backup_not_found", "This clip isn't backed up.")
    return segment
