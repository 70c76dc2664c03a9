from datetime import timedelta

from sqlalchemy import select

from clearmile.database import db
from clearmile.live.links import queue_invitation_mail
from clearmile.live.models import LinkState, SessionState, ViewerLink
from clearmile.live.sessions import build_abandoned_condition, close_sessions
from clearmile.task_queue import celery_app, schedule_task


@celery_app.task
def fail_abandoned_live_sessions() -> None:
    close_sessions(build_abandoned_condition(), SessionState.FAILED)
    db.session.commit()


@celery_app.task
def send_deferred_invitations() -> None:
    query = select(ViewerLink).filter_by(is_mail_deferred=True, state=LinkState.PENDING)
    for link in db.session.scalars(query).all():
        queue_invitation_mail(link)


schedule_task(fail_abandoned_live_sessions, timedelta(seconds=10))
schedule_task(send_deferred_invitations, timedelta(minutes=1))
