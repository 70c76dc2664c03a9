from datetime import timedelta

from sqlalchemy import delete

from clearmile.auth.models import AuthSession
from clearmile.clock import get_now_ms
from clearmile.database import db
from clearmile.task_queue import celery_app, schedule_task

SESSION_IDLE_TIMEOUT_MS = 365 * 24 * 3_600_000


@celery_app.task
def delete_idle_sessions() -> None:
    cutoff_ms = get_now_ms() - SESSION_IDLE_TIMEOUT_MS
    db.session.execute(delete(AuthSession).where(AuthSession.refreshed_at < cutoff_ms))
    db.session.commit()


schedule_task(delete_idle_sessions, timedelta(days=1))
