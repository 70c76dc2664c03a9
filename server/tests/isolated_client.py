from flask.testing import FlaskClient


class IsolatedClient(FlaskClient):
    """Gives each request its own database session, so that a missing commit fails the test."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)
