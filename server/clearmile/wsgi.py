"""API entry point: `gunicorn clearmile.wsgi:app`."""

from clearmile.app import create_app

app = create_app()
