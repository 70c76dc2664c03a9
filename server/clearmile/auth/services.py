from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError

from clearmile.auth.codes import InvalidCodeError, consume_code, send_code
from clearmile.auth.models import AuthSession, CodePurpose, EmailCode, User
from clearmile.auth.passwords import hash_password, verify_password
from clearmile.database import db
from clearmile.errors import ApiError


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def create_user(*, email: str, password: str, display_name: str) -> User:
    user = User(email=email, password_hash=hash_password(password), display_name=display_name)
    db.session.add(user)
    try:
        db.session.commit()
    except IntegrityError as error:
        message = "An account with this email already exists."
        raise ApiError(409, "email_taken", message, {"email": [message]}) from error
    return user


def authenticate_user(*, email: str, password: str) -> User:
    user = find_user_by_email(email)
    if user is None or not verify_password(user.password_hash, password):
        raise ApiError(401, "invalid_credentials", "The email or password is incorrect.")
    return user


def revoke_credentials(user: User, *, except_session_id: UUID | None = None) -> None:
    """Delete the user's sessions and emailed codes. The caller commits."""
    db.session.execute(
        delete(AuthSession).where(
            AuthSession.user_id == user.id, AuthSession.id != except_session_id
        )
    )
    db.session.execute(delete(EmailCode).where(EmailCode.user_id == user.id))


def request_password_reset(email: str) -> None:
    if user := find_user_by_email(email):
        send_code(user, CodePurpose.PASSWORD_RESET)


def complete_password_reset(*, email: str, code: str, new_password: str) -> User:
    user = find_user_by_email(email)
    if user is None:
        raise InvalidCodeError
    # Hashing is slow, so it precedes the write lock that consume_code takes.
    password_hash = hash_password(new_password)
    consume_code(user, CodePurpose.PASSWORD_RESET, code)
    user.password_hash = password_hash
    user.is_email_verified = True
    revoke_credentials(user)
    db.session.commit()
    return user
