from datetime import timedelta

from clearmile.database import db
from clearmile.live.models import SessionState
from clearmile.live.sessions import build_abandoned_condition, close_sessions
from clearmile.task_queue import celery_app, schedule_task


@celery_app.task
def fail_abandoned_live_sessions() -> None:
    close_sessions(build_abandoned_condition(), SessionState.FAILED)
    db.session.commit()


schedule_task(fail_abandoned_live_sessions, timedelta(seconds=10))
