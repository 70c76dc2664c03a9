"""Migrate the development database and create the verified test logins."""

import json
from pathlib import Path

from flask_migrate import upgrade

from clearmile.app import create_app
from clearmile.auth.services import create_user, find_user_by_email
from clearmile.database import db

TEST_LOGINS_PATH = Path(__file__).parent.parent / "test-logins.json"


def create_test_logins() -> None:
    for login in json.loads(TEST_LOGINS_PATH.read_text()).values():
        if find_user_by_email(login["email"]) is None:
            user = create_user(
                email=login["email"], password=login["password"], display_name=login["displayName"]
            )
            user.is_email_verified = True
            db.session.commit()


if __name__ == "__main__":
    with create_app().app_context():
        upgrade()
        create_test_logins()
