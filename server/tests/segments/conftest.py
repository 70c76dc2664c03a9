import pytest


@pytest.fixture
def list_media_files(app):
    """Return a function that lists the stored files by name, which is their segment's id."""
    media_directory = app.config["MEDIA_DIRECTORY"]
    return lambda: {path.name for path in media_directory.rglob("*") if path.is_file()}
