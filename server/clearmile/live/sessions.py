"""The lifecycle of live sessions."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from clearmile.clock import get_now_ms
from clearmile.database import db
from clearmile.errors import ApiError
from clearmile.live.models import LiveSession, SessionState

RESUME_TIMEOUT_MS = 30_000
HEARTBEAT_INTERVAL_MS = 1_000

IS_OPEN = LiveSession.state.in_([SessionState.STARTING, SessionState.LIVE])


class SessionNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "live_session_not_found", "You don't have access to this stream.")


def build_abandoned_condition() -> ColumnElement[bool]:
    return LiveSession.heartbeat_at < get_now_ms() - RESUME_TIMEOUT_MS - HEARTBEAT_INTERVAL_MS


def build_active_condition() -> ColumnElement[bool]:
    """Exclude abandoned sessions too, so that no reader depends on the beat task having run."""
    return IS_OPEN & ~build_abandoned_condition()


def close_sessions(condition: ColumnElement[bool], state: SessionState) -> None:
    db.session.execute(
        update(LiveSession).where(IS_OPEN, condition).values(state=state, ended_at=get_now_ms())
    )


def start_live_session(
    driver_id: UUID, *, trip_id: UUID, vehicle_id: UUID, vehicle_name: str
) -> LiveSession:
    """Start a session and end the driver's previous one."""
    close_sessions(LiveSession.driver_id == driver_id, SessionState.ENDED)
    session = LiveSession(
        driver_id=driver_id, trip_id=trip_id, vehicle_id=vehicle_id, vehicle_name=vehicle_name
    )
    db.session.add(session)
    db.session.commit()
    return session


def end_live_session(session_id: UUID, *, driver_id: UUID) -> None:
    session = db.session.get(LiveSession, session_id)
    if session is None or session.driver_id != driver_id:
        raise SessionNotFoundError
    close_sessions(LiveSession.id == session_id, SessionState.ENDED)
    db.session.commit()


def record_heartbeats(session_ids: Collection[UUID]) -> None:
    db.session.execute(
        update(LiveSession)
        .where(LiveSession.id.in_(session_ids), build_active_condition())
        .values(state=SessionState.LIVE, heartbeat_at=get_now_ms())
    )
    db.session.commit()


def find_live_sessions(driver_ids: Collection[UUID]) -> dict[UUID, LiveSession]:
    """Return the sessions that can be watched now, by driver id."""
    sessions = db.session.scalars(
        select(LiveSession).where(
            LiveSession.driver_id.in_(driver_ids),
            LiveSession.state == SessionState.LIVE,
            build_active_condition(),
        )
    )
    return {session.driver_id: session for session in sessions}
