from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from clearmile.clock import get_now_ms
from clearmile.database import Model


class User(Model):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str]
    is_email_verified: Mapped[bool] = mapped_column(default=False)
    # True while the verification code of a sign-up waits for Redis to return.
    is_mail_deferred: Mapped[bool] = mapped_column(default=False, index=True)
    created_at: Mapped[int] = mapped_column(default=get_now_ms)
    deletion_requested_at: Mapped[int | None] = mapped_column(index=True)


class AuthSession(Model):
    """One sign-in. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    refreshed_at: Mapped[int] = mapped_column(default=get_now_ms)


class CodePurpose(StrEnum):
    EMAIL_VERIFICATION = "email_verification"
    PASSWORD_RESET = "password_reset"


class EmailCode(Model):
    """The most recent single-use code mailed to a user for one purpose."""

    __tablename__ = "email_codes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[int]
    attempt_count: Mapped[int]
