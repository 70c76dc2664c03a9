from uuid import UUID

from clearmile.account.tasks import purge_deleted_accounts
from clearmile.auth.codes import consume_code
from clearmile.auth.models import CodePurpose, User
from clearmile.auth.passwords import hash_password, verify_password
from clearmile.auth.services import revoke_credentials
from clearmile.clock import get_now_ms
from clearmile.database import db
from clearmile.errors import ApiError
from clearmile.signals import account_deletion_requested
from clearmile.task_queue import enqueue_task


def require_password(user: User, password: str) -> None:
    # 403, because a client answers 401 by refreshing its token.
    if not verify_password(user.password_hash, password):
        message = "That password is incorrect."
        raise ApiError(403, "wrong_password", message, {"password": [message]})


def rename_user(user: User, display_name: str) -> User:
    user.display_name = display_name
    db.session.commit()
    return user


def confirm_email(user: User, code: str) -> User:
    if not user.is_email_verified:
        consume_code(user, CodePurpose.EMAIL_VERIFICATION, code)
        user.is_email_verified = True
        db.session.commit()
    return user


def replace_password(user: User, session_id: UUID, *, password: str, new_password: str) -> None:
    """Set `new_password` and end every session except `session_id`."""
    require_password(user, password)
    user.password_hash = hash_password(new_password)
    revoke_credentials(user, except_session_id=session_id)
    db.session.commit()


def mark_account_deleted(user: User, password: str) -> None:
    """End all access now, and leave the removal of rows and files to the worker."""
    require_password(user, password)
    account_deletion_requested.send(user)
    revoke_credentials(user)
    user.deletion_requested_at = get_now_ms()
    # Frees the address for a new account. The replacement is no valid email, so it cannot sign in.
    user.email = f"deleted:{user.id}"
    db.session.commit()
    enqueue_task(purge_deleted_accounts)
