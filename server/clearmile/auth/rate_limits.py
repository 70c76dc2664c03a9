"""Key functions for Flask-Limiter, whose default key is the client address."""

from flask_jwt_extended import get_jwt_identity


def get_user_key() -> str:
    """Requires `@jwt_required()` above the limit's decorator."""
    return f"user:{get_jwt_identity()}"
