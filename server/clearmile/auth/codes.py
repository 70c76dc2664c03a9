"""Emailed, expiring, single-use codes."""

import hmac
import secrets

from flask import current_app

from clearmile.auth.models import CodePurpose, EmailCode, User
from clearmile.clock import get_now_ms
from clearmile.database import begin_write_transaction, db
from clearmile.errors import ApiError
from clearmile.mail import queue_mail

CODE_LENGTH = 6
CODE_LIFETIME_MIN = 30
MAX_CODE_ATTEMPTS = 5

CODE_NAMES = {
    CodePurpose.EMAIL_VERIFICATION: "verification code",
    CodePurpose.PASSWORD_RESET: "password reset code",
}

MAIL_BODY_TEMPLATE = """\
Your Clearmile {code_name} is:

    {code}

Enter it in the app within {lifetime_min} minutes. It works once.

If you didn't ask for this code, you can ignore this email.
"""


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        message = "That code is wrong or has expired. Check it, or ask for a new one."
        super().__init__(422, "invalid_code", message, {"code": [message]})


class MailUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            503, "mail_unavailable", "We can't send email right now. Try again in a few minutes."
        )


def hash_code(code: str) -> str:
    return hmac.new(current_app.config["SECRET_KEY"].encode(), code.encode(), "sha256").hexdigest()


def send_code(user: User, purpose: CodePurpose) -> None:
    """Mail a new code, which replaces the previous one for `purpose`."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    code_name = CODE_NAMES[purpose]
    is_queued = queue_mail(
        recipient=user.email,
        subject=f"{code} is your Clearmile {code_name}",
        body=MAIL_BODY_TEMPLATE.format(
            code=code, code_name=code_name, lifetime_min=CODE_LIFETIME_MIN
        ),
    )
    if not is_queued:
        raise MailUnavailableError

    begin_write_transaction()
    db.session.merge(
        EmailCode(
            user_id=user.id,
            purpose=purpose,
            code_hash=hash_code(code),
            expires_at=get_now_ms() + CODE_LIFETIME_MIN * 60_000,
            attempt_count=0,
        )
    )
    if purpose == CodePurpose.EMAIL_VERIFICATION:
        user.is_mail_deferred = False
    db.session.commit()


def send_or_defer_verification_code(user: User) -> None:
    """Leave the mail to a beat task if Redis is unreachable."""
    try:
        send_code(user, CodePurpose.EMAIL_VERIFICATION)
    except MailUnavailableError:
        user.is_mail_deferred = True
        db.session.commit()


def consume_code(user: User, purpose: CodePurpose, code: str) -> None:
    """Delete the matching code in a transaction that the caller commits, or count the attempt."""
    begin_write_transaction()
    email_code = db.session.get(EmailCode, (user.id, purpose))
    if (
        email_code is None
        or email_code.expires_at <= get_now_ms()
        or email_code.attempt_count >= MAX_CODE_ATTEMPTS
    ):
        raise InvalidCodeError
    if not hmac.compare_digest(email_code.code_hash, hash_code(code)):
        email_code.attempt_count += 1
        db.session.commit()
        raise InvalidCodeError
    db.session.delete(email_code)
