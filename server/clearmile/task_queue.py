"""The Celery application. Features declare their tasks in their own tasks.py."""

import logging
from datetime import timedelta
from typing import Any, ClassVar

from celery import Celery, Task
from flask import Flask
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
    flask_app: ClassVar[Flask]

    def __call__(self, *args: Any, **kwargs: Any) -> Any:
        with self.flask_app.app_context():
            return self.run(*args, **kwargs)


celery_app = Celery("clearmile", task_cls=AppContextTask)


def init_task_queue(app: Flask, packages: list[str]) -> None:
    AppContextTask.flask_app = app
    celery_app.conf.update(app.config["CELERY"])
    celery_app.autodiscover_tasks(packages, force=True)


def schedule_task(task: "Task[[], Any]", interval: timedelta) -> None:
    """Add `task` to the beat schedule. Runs that wait longer than `interval` are discarded."""
    interval_s = interval.total_seconds()
    celery_app.add_periodic_task(interval_s, task.s(), name=task.name, expires=interval_s)


def enqueue_task(task: "Task[..., Any]", *args: object) -> bool:
    """Publish `task` with JSON-serializable `args`. Return False if Redis is unreachable."""
    try:
        task.delay(*args)
    except OperationalError:
        logger.warning("Task %s was not queued: REDIS_URL is unreachable", task.name)
        return False
    return True
