import re
from dataclasses import dataclass
from uuid import UUID

from clearmile.auth.services import create_user
from clearmile.auth.sessions import start_session

PASSWORD = "correct-password"


def build_auth_headers(token):
    return {"Authorization": f"Bearer {token}"}


@dataclass(frozen=True)
class Account:
    id: UUID
    email: str
    access_token: str
    refresh_token: str

    @property
    def headers(self):
        return build_auth_headers(self.access_token)

    @property
    def refresh_headers(self):
        return build_auth_headers(self.refresh_token)


def create_account(email, *, display_name="Driver", is_email_verified=True):
    """Create a signed-in user. Requires an application context."""
    user = create_user(email=email, password=PASSWORD, display_name=display_name)
    user.is_email_verified = is_email_verified
    grant = start_session(user)
    return Account(user.id, user.email, grant.access_token, grant.refresh_token)


def log_in(client, email, password=PASSWORD, **request_options):
    return client.post(
        "/auth/login", json={"email": email, "password": password}, **request_options
    )


def parse_code(message):
    """Return the code in a mailed `message`."""
    return re.search(r"\d{6}", message.body).group()


def build_wrong_code(code):
    return "000000" if code != "000000" else "111111"
