"""Rate limits on passwords, codes and mail. The default key is the client address."""

import hashlib

from flask import request
from flask_jwt_extended import get_jwt_identity
from werkzeug import Response

from clearmile.extensions import limiter
from clearmile.schemas import NormalizedEmail

CODE_MAIL_LIMIT = "5/hour;10/day"
WRONG_PASSWORD_LIMIT = "10/15 minutes"


def get_user_key() -> str:
    """Requires `@jwt_required()` above the limit's decorator."""
    return f"user:{get_jwt_identity()}"


def get_email_key() -> str:
    """Requires `@blueprint.arguments` above the limit's decorator.

    The address is hashed because the key is written to Redis and to the log.
    """
    email = NormalizedEmail().deserialize(request.get_json()["email"])
    return f"email:{hashlib.sha256(email.encode()).hexdigest()}"


def is_wrong_password(response: Response) -> bool:
    return response.status_code in (401, 403)


limit_attempts_per_address = limiter.limit("60/minute")
limit_mail_per_address = limiter.limit("20/hour")
limit_mail_per_email = limiter.limit(CODE_MAIL_LIMIT, key_func=get_email_key)
limit_mail_per_user = limiter.limit(CODE_MAIL_LIMIT, key_func=get_user_key)
limit_wrong_passwords_per_email = limiter.limit(
    WRONG_PASSWORD_LIMIT, key_func=get_email_key, deduct_when=is_wrong_password
)
limit_wrong_passwords_per_user = limiter.shared_limit(
    WRONG_PASSWORD_LIMIT, scope="password", key_func=get_user_key, deduct_when=is_wrong_password
)
