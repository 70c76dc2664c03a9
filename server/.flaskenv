# Read by the `flask` command only. Gunicorn and Celery default to APP_ENV=production.
FLASK_APP=clearmile.app
APP_ENV=development
