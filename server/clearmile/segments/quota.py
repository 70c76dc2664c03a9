"""The account's video quota, enforced with the phone's eviction rule."""

from flask import current_app
from sqlalchemy import literal, select, union_all, update

from clearmile.database import db
from clearmile.errors import ApiError
from clearmile.segments.files import get_segment_path
from clearmile.segments.models import SegmentBackup, VideoSegment
from clearmile.trips.models import Trip

SPARED_NEWEST_SEGMENT_COUNT = 5
BYTES_PER_GB = 1_000_000_000


def set_trip_revision(segment: VideoSegment, revision: int) -> None:
    """Include the segment's trip, and so its `remote_key`, in every phone's next pull."""
    db.session.execute(
        update(Trip)
        .filter_by(owner_id=segment.owner_id, id=segment.trip_id)
        .values(revision=revision)
    )


def discard_backup(segment: VideoSegment) -> None:
    segment.backup = None
    db.session.flush()
    get_segment_path(segment).unlink(missing_ok=True)


def reserve_quota(segment: VideoSegment, size_bytes: int, revision: int) -> None:
    """Evict backups until `size_bytes` more fit in the quota, or raise without evicting any."""
    quota_bytes = current_app.config["ACCOUNT_QUOTA_BYTES"]
    sizes = select(SegmentBackup.id, SegmentBackup.size_bytes).filter_by(owner_id=segment.owner_id)
    sizes_by_id = {row.id: row.size_bytes for row in db.session.execute(sizes)}
    excess_bytes = sum(sizes_by_id.values()) + size_bytes - quota_bytes
    if excess_bytes <= 0:
        return

    evicted_segments = []
    for candidate in list_eviction_candidates(segment):
        if excess_bytes > 0:
            evicted_segments.append(candidate)
            excess_bytes -= sizes_by_id[candidate.id]
    if excess_bytes > 0:
        raise ApiError(
            409,
            "quota_exceeded",
            f"Your {quota_bytes / BYTES_PER_GB:g} GB of cloud backup is full of protected or newer"
            " video. Delete or unprotect trips to back up more.",
        )
    for evicted_segment in evicted_segments:
        discard_backup(evicted_segment)
        set_trip_revision(evicted_segment, revision)


def list_eviction_candidates(incoming_segment: VideoSegment) -> list[VideoSegment]:
    """Return the unprotected backups outside the newest five segments, oldest first.

    An unprotected `incoming_segment` displaces only older ones. Otherwise two segments that a
    phone still has would evict each other forever.
    """
    owner_id = incoming_segment.owner_id
    segment_ids = union_all(
        select(SegmentBackup.id).filter_by(owner_id=owner_id), select(literal(incoming_segment.id))
    )
    is_trip_protected = (
        select(Trip.protected)
        .filter_by(owner_id=owner_id, id=VideoSegment.trip_id)
        .scalar_subquery()
    )
    rows = db.session.execute(
        select(VideoSegment, VideoSegment.protected | is_trip_protected)
        .where(VideoSegment.owner_id == owner_id, VideoSegment.id.in_(segment_ids))
        .order_by(VideoSegment.started_at, VideoSegment.id)
    ).all()
    candidates = [
        segment for segment, is_protected in rows[:-SPARED_NEWEST_SEGMENT_COUNT] if not is_protected
    ]
    if incoming_segment in candidates:
        return candidates[: candidates.index(incoming_segment)]
    return candidates
