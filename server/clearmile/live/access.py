"""Who may join a live session: join tokens, and the check that the relay repeats."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from flask import current_app
from itsdangerous import BadData, URLSafeTimedSerializer
from sqlalchemy import select

from clearmile.auth.models import AuthSession, User
from clearmile.database import db
from clearmile.errors import ApiError
from clearmile.live.events import Denial
from clearmile.live.models import LinkState, LiveSession, SessionState, ViewerLink
from clearmile.live.sessions import SessionNotFoundError, build_active_condition

JOIN_TOKEN_LIFETIME_S = 60


class JoinGrant(NamedTuple):
    """The content of a join token. `link_id` is None for the session's driver."""

    session_id: UUID
    auth_session_id: UUID
    link_id: UUID | None
    display_name: str

    @property
    def is_driver(self) -> bool:
        return self.link_id is None


def create_serializer() -> URLSafeTimedSerializer:
    # A format and a derived key of its own keep join tokens and access tokens (JWTs) distinct.
    return URLSafeTimedSerializer(
        current_app.config["SECRET_KEY"], salt="live-join-token", serializer_kwargs={"default": str}
    )


def issue_join_token(session_id: UUID, user: User, auth_session_id: UUID) -> str:
    session = db.session.get(LiveSession, session_id)
    if session is None:
        raise SessionNotFoundError
    link_id = None if session.driver_id == user.id else get_accepted_link_id(session, user.id)
    grant = JoinGrant(session_id, auth_session_id, link_id, user.display_name)
    denial = find_denials([grant]).get(grant)
    if denial == Denial.REVOKED:
        raise SessionNotFoundError
    if denial is not None:
        raise ApiError(410, f"live_session_{denial}", "This stream has ended.")
    return create_serializer().dumps(grant)


def get_accepted_link_id(session: LiveSession, viewer_id: UUID) -> UUID:
    link_id = db.session.scalar(
        select(ViewerLink.id).filter_by(
            driver_id=session.driver_id, viewer_id=viewer_id, state=LinkState.ACCEPTED
        )
    )
    if link_id is None:
        raise SessionNotFoundError
    return link_id


def decode_join_token(token: str) -> JoinGrant | None:
    """Return None if `token` is malformed, forged or expired."""
    try:
        claims = create_serializer().loads(token, max_age=JOIN_TOKEN_LIFETIME_S)
    except BadData:
        return None
    session_id, auth_session_id, link_id, display_name = claims
    return JoinGrant(
        UUID(session_id), UUID(auth_session_id), UUID(link_id) if link_id else None, display_name
    )


def find_denials(grants: Collection[JoinGrant]) -> dict[JoinGrant, Denial]:
    """Return the `grants` that are no longer valid, using three queries for any number of them."""
    accepted_link_ids = set(
        db.session.scalars(
            select(ViewerLink.id).where(
                ViewerLink.id.in_({grant.link_id for grant in grants}),
                ViewerLink.state == LinkState.ACCEPTED,
            )
        )
    )
    auth_session_ids = set(
        db.session.scalars(
            select(AuthSession.id).where(
                AuthSession.id.in_({grant.auth_session_id for grant in grants})
            )
        )
    )
    session_denials = find_session_denials({grant.session_id for grant in grants})

    denials = {}
    for grant in grants:
        has_access = grant.is_driver or grant.link_id in accepted_link_ids
        if not has_access or grant.auth_session_id not in auth_session_ids:
            denials[grant] = Denial.REVOKED
        elif grant.session_id in session_denials:
            denials[grant] = session_denials[grant.session_id]
    return denials


def find_session_denials(session_ids: set[UUID]) -> dict[UUID, Denial]:
    denials = dict.fromkeys(session_ids, Denial.ENDED)
    rows = db.session.execute(
        select(LiveSession.id, build_active_condition()).where(
            LiveSession.id.in_(session_ids), LiveSession.state != SessionState.ENDED
        )
    )
    for session_id, is_active in rows:
        if is_active:
            del denials[session_id]
        else:
            denials[session_id] = Denial.FAILED
    return denials
