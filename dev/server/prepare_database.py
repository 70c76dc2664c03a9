"""Migrate the development database and create the verified test logins."""

import json
from pathlib import Path

from flask_migrate import upgrade

from clearmile.app import create_app
from clearmile.auth.passwords import hash_password
from clearmile.auth.services import create_user, find_user_by_email
from clearmile.database import db

TEST_LOGINS_PATH = Path(__file__).parent.parent / "test-logins.json"


def create_test_logins() -> None:
    for login in json.loads(TEST_LOGINS_PATH.read_text()).values():
        email, password = login["email"], login["password"]
        user = find_user_by_email(email)
        if user is None:
            user = create_user(email=email, password=password, display_name=login["displayName"])
        else:
            # Undoes a password change, which would break the control panel's sign-in buttons.
            user.password_hash = hash_password(password)
        user.is_email_verified = True
        db.session.commit()


if __name__ == "__main__":
    with create_app().app_context():
        upgrade()
        create_test_logins()
