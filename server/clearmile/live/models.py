from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from clearmile.auth.models import User
from clearmile.clock import get_now_ms
from clearmile.database import Model


class LinkState(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REVOKED = "revoked"


class ViewerLink(Model):
    """A driver's permission for one address to watch. A revoked link is never reactivated."""

    __tablename__ = "viewer_links"
    __table_args__ = (
        Index(
            "ix_viewer_links_unrevoked",
            "driver_id",
            "viewer_email",
            unique=True,
            sqlite_where=text("state != 'REVOKED'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    viewer_email: Mapped[str] = mapped_column(index=True)
    viewer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    state: Mapped[LinkState] = mapped_column(default=LinkState.PENDING)
    # True while the invitation mail waits for Redis to return.
    is_mail_deferred: Mapped[bool] = mapped_column(default=False, index=True)
    created_at: Mapped[int] = mapped_column(default=get_now_ms)

    driver: Mapped[User] = relationship(foreign_keys=driver_id)


class SessionState(StrEnum):
    STARTING = "starting"
    LIVE = "live"
    ENDED = "ended"
    FAILED = "failed"


class LiveSession(Model):
    __tablename__ = "live_sessions"
    __table_args__ = (Index(None, "driver_id", "state"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # No foreign keys: a session starts before its trip, and possibly its vehicle, has synced.
    trip_id: Mapped[UUID]
    vehicle_id: Mapped[UUID]
    vehicle_name: Mapped[str]
    state: Mapped[SessionState] = mapped_column(default=SessionState.STARTING, index=True)
    started_at: Mapped[int] = mapped_column(default=get_now_ms)
    # The relay advances this while the driver is connected.
    heartbeat_at: Mapped[int] = mapped_column(default=get_now_ms)
    ended_at: Mapped[int | None]
