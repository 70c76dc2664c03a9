"""Sign-in sessions and their tokens."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from flask import Response
from flask_jwt_extended import create_access_token, create_refresh_token, get_jwt
from flask_jwt_extended.exceptions import JWTDecodeError
from sqlalchemy import delete, select, update

from clearmile.auth.models import AuthSession, User
from clearmile.clock import get_now_ms
from clearmile.database import db
from clearmile.errors import ApiError, build_error_response
from clearmile.extensions import jwt

SESSION_ID_CLAIM = "sid"


@dataclass(frozen=True)
class SessionGrant:
    access_token: str
    refresh_token: str
    user: User


def start_session(user: User) -> SessionGrant:
    session = AuthSession(user_id=user.id)
    db.session.add(session)
    db.session.commit()
    claims = {SESSION_ID_CLAIM: str(session.id)}
    return SessionGrant(
        access_token=create_access_token(str(user.id), additional_claims=claims),
        refresh_token=create_refresh_token(str(user.id), additional_claims=claims),
        user=user,
    )


def refresh_session(session_id: UUID, user_id: UUID) -> str:
    """Return a new access token.

    The refresh token is not rotated, so a client that loses the response can repeat the request.
    """
    db.session.execute(
        update(AuthSession).where(AuthSession.id == session_id).values(refreshed_at=get_now_ms())
    )
    db.session.commit()
    claims = {SESSION_ID_CLAIM: str(session_id)}
    access_token: str = create_access_token(str(user_id), additional_claims=claims)
    return access_token


def end_session(session_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    db.session.commit()


def get_current_session_id() -> UUID:
    return UUID(get_jwt()[SESSION_ID_CLAIM])


@jwt.user_lookup_loader
def find_session_user(_header: dict[str, Any], claims: dict[str, Any]) -> User | None:
    if SESSION_ID_CLAIM not in claims:
        raise JWTDecodeError(f"Missing claim: {SESSION_ID_CLAIM}")
    session_id = UUID(claims[SESSION_ID_CLAIM])
    return db.session.scalar(select(User).join(AuthSession).where(AuthSession.id == session_id))


@jwt.unauthorized_loader
def reject_missing_token(_reason: str) -> Response:
    return build_error_response(ApiError(401, "token_missing", "Sign in to continue."))


@jwt.expired_token_loader
def reject_expired_token(*_details: object) -> Response:
    return build_error_response(ApiError(401, "token_expired", "Sign in again to continue."))


@jwt.invalid_token_loader
def reject_invalid_token(_reason: str) -> Response:
    return build_error_response(ApiError(401, "token_invalid", "Sign in again to continue."))


@jwt.user_lookup_error_loader
def reject_revoked_token(_header: dict[str, Any], claims: dict[str, Any]) -> Response:
    user = db.session.get(User, UUID(claims["sub"]))
    if user is None or user.deletion_requested_at is not None:
        return build_error_response(ApiError(401, "account_deleted", "This account was deleted."))
    return build_error_response(ApiError(401, "token_revoked", "Sign in again to continue."))
