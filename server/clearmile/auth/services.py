from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from clearmile.auth.models import User
from clearmile.auth.passwords import hash_password, verify_password
from clearmile.database import db
from clearmile.errors import ApiError


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def create_user(*, email: str, password: str, display_name: str) -> User:
    user = User(email=email, password_hash=hash_password(password), display_name=display_name)
    db.session.add(user)
    try:
        db.session.commit()
    except IntegrityError as error:
        message = "An account with this email already exists."
        raise ApiError(409, "email_taken", message, {"email": [message]}) from error
    return user


def authenticate_user(*, email: str, password: str) -> User:
    user = find_user_by_email(email)
    if user is None or not verify_password(user.password_hash, password):
        raise ApiError(401, "invalid_credentials", "The email or password is incorrect.")
    return user
