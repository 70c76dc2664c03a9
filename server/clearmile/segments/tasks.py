from datetime import timedelta

from sqlalchemy import select

from clearmile.clock import get_now_ms
from clearmile.database import begin_write_transaction, db
from clearmile.segments.models import SegmentBackup, VideoSegment
from clearmile.segments.quota import discard_backup
from clearmile.task_queue import celery_app, schedule_task

UPLOAD_TIMEOUT = timedelta(days=2)


@celery_app.task
def delete_abandoned_uploads() -> None:
    """Release the file and the quota of each upload not resumed within UPLOAD_TIMEOUT."""
    cutoff_ms = get_now_ms() - UPLOAD_TIMEOUT // timedelta(milliseconds=1)
    begin_write_transaction()
    abandoned_segments = db.session.scalars(
        select(VideoSegment).join(VideoSegment.backup).where(SegmentBackup.resumed_at < cutoff_ms)
    ).all()
    for segment in abandoned_segments:
        discard_backup(segment)
    db.session.commit()


schedule_task(delete_abandoned_uploads, timedelta(hours=1))
