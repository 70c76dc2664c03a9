from pathlib import Path
from uuid import UUID

from flask import current_app


def get_account_media_directory(user_id: UUID) -> Path:
    """Return the directory for all of an account's files. Account deletion removes it."""
    return Path(current_app.config["MEDIA_DIRECTORY"], str(user_id))
