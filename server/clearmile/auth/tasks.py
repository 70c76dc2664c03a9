from datetime import timedelta

from sqlalchemy import delete, select

from clearmile.auth.codes import send_or_defer_verification_code
from clearmile.auth.models import AuthSession, User
from clearmile.clock import get_now_ms
from clearmile.database import db
from clearmile.task_queue import celery_app, schedule_task

SESSION_IDLE_TIMEOUT_MS = 365 * 24 * 3_600_000


@celery_app.task
def delete_idle_sessions() -> None:
    cutoff_ms = get_now_ms() - SESSION_IDLE_TIMEOUT_MS
    db.session.execute(delete(AuthSession).where(AuthSession.refreshed_at < cutoff_ms))
    db.session.commit()


@celery_app.task
def send_deferred_verification_codes() -> None:
    for user in db.session.scalars(select(User).filter_by(is_mail_deferred=True)).all():
        if not user.is_email_verified and user.deletion_requested_at is None:
            send_or_defer_verification_code(user)


schedule_task(delete_idle_sessions, timedelta(days=1))
schedule_task(send_deferred_verification_codes, timedelta(minutes=1))
