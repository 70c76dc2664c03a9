"""Celery entry point: `celery --app clearmile.worker worker`, and likewise `beat`."""

from clearmile.app import create_app
from clearmile.task_queue import celery_app

__all__ = ["celery_app"]

create_app()
