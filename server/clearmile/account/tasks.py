import logging
import shutil
import time
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from clearmile.auth.models import User
from clearmile.database import db
from clearmile.media import get_account_media_directory
from clearmile.task_queue import celery_app, schedule_task
from clearmile.trips.models import Trip

TRIPS_PER_BATCH = 100
# A waiting writer polls for the lock every 100 ms.
BATCH_INTERVAL_S = 0.15

logger = logging.getLogger(__name__)


def delete_trips_in_batches(user_id: UUID) -> None:
    """One transaction would hold the only write lock for seconds, and fail other accounts' sync."""
    batch = select(Trip.id).filter_by(owner_id=user_id).limit(TRIPS_PER_BATCH)
    while trip_ids := db.session.scalars(batch).all():
        db.session.execute(delete(Trip).where(Trip.owner_id == user_id, Trip.id.in_(trip_ids)))
        db.session.commit()
        time.sleep(BATCH_INTERVAL_S)


def purge_account(user_id: UUID) -> None:
    # Files go first: while the row exists, an interrupted purge is retried.
    media_directory = get_account_media_directory(user_id)
    if media_directory.exists():
        shutil.rmtree(media_directory)
    delete_trips_in_batches(user_id)
    db.session.execute(delete(User).where(User.id == user_id))
    db.session.commit()


@celery_app.task
def purge_deleted_accounts() -> None:
    user_ids = db.session.scalars(select(User.id).where(User.deletion_requested_at.is_not(None)))
    for user_id in user_ids.all():
        try:
            purge_account(user_id)
        except OSError:
            logger.exception("Failed to remove the media directory of user_id=%s", user_id)


schedule_task(purge_deleted_accounts, timedelta(minutes=15))
