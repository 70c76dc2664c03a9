from sqlalchemy import ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from clearmile.sync.models import OwnedRecord
from clearmile.trips.child_record import TripChildRecord


class SegmentBackup(OwnedRecord):
    """The file of the segment with the same id. It counts towards the quota from the start."""

    __tablename__ = "segment_backups"
    __table_args__ = (
        ForeignKeyConstraint(
            ["owner_id", "id"], ["video_segments.owner_id", "video_segments.id"], ondelete="CASCADE"
        ),
    )

    size_bytes: Mapped[int]
    sha256: Mapped[str]
    # When the upload was last started or resumed. Null once the file has been verified.
    resumed_at: Mapped[int | None] = mapped_column(index=True)

    @property
    def is_complete(self) -> bool:
        return self.resumed_at is None


class VideoSegment(TripChildRecord):
    __tablename__ = "video_segments"

    index: Mapped[int]
    started_at: Mapped[int]
    duration_ms: Mapped[int]
    size_bytes: Mapped[int]
    sha256: Mapped[str | None]
    media_type: Mapped[str]
    file_status: Mapped[str]
    protected: Mapped[bool] = mapped_column(default=False)
    # Set when the user deletes the backup, so that a phone with the file cannot upload it again.
    is_deleted: Mapped[bool] = mapped_column(default=False)

    backup: Mapped[SegmentBackup | None] = relationship(lazy="joined", cascade="all, delete-orphan")

    @property
    def remote_key(self) -> str | None:
        """The verified file's path within the account's media directory, if there is one."""
        return f"{self.trip_id}/{self.id}" if self.backup and self.backup.is_complete else None
