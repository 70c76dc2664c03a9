"""Segment files on disk, at `<account>/<trip id>/<segment id>`."""

import hashlib
import os
import shutil
from contextlib import suppress
from pathlib import Path
from typing import IO
from uuid import UUID

from clearmile.media import get_account_media_directory
from clearmile.segments.models import VideoSegment


def get_trip_directory(owner_id: UUID, trip_id: UUID) -> Path:
    return get_account_media_directory(owner_id) / str(trip_id)


def get_segment_path(segment: VideoSegment) -> Path:
    return get_trip_directory(segment.owner_id, segment.trip_id) / str(segment.id)


def delete_trip_directory(owner_id: UUID, trip_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(get_trip_directory(owner_id, trip_id))


def write_range(path: Path, offset_bytes: int, stream: IO[bytes]) -> None:
    """Copy `stream` into the existing file at `offset_bytes`.

    Seeking instead of appending makes a repeated or overlapping request harmless.
    """
    with path.open("r+b") as file:
        file.seek(offset_bytes)
        shutil.copyfileobj(stream, file)


def flush_and_hash_file(path: Path) -> str:
    """Force the file to disk and return its SHA-256."""
    with path.open("r+b") as file:
        os.fsync(file.fileno())
        return hashlib.file_digest(file, "sha256").hexdigest()
