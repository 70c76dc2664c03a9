import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from flask import Flask
from sqlalchemy import MetaData, text

from clearmile.database import db
from clearmile.extensions import migrate


@pytest.fixture
def alembic_config(session_app, tmp_path):
    """The configuration of an empty database. `session_app` has imported every model."""
    app = Flask(session_app.name)
    app.config["SQLALCHEMY_DATABASE_URI"] = f"sqlite:///{tmp_path / 'migrated.sqlite3'}"
    db.init_app(app)
    migrate.init_app(app)
    with app.app_context():
        yield migrate.get_config()


def reflect_tables():
    metadata = MetaData()
    metadata.reflect(db.engine, only=lambda name, _metadata: name != "alembic_version")
    return metadata.sorted_tables


def populate_empty_tables():
    """Insert a row whose every value is 1, which also satisfies every foreign key."""
    for table in reflect_tables():
        values = ", ".join("1" for _ in table.columns)
        db.session.execute(text(f"INSERT OR IGNORE INTO {table.name} VALUES ({values})"))
    db.session.commit()


def read_all_values():
    return {
        (table.name, column_name, value)
        for table in reflect_tables()
        for row in db.session.execute(text(f"SELECT * FROM {table.name}")).mappings()
        for column_name, value in row.items()
    }


def test_migrations_match_the_models(alembic_config):
    command.upgrade(alembic_config, "head")

    with db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []


def test_each_upgrade_keeps_all_existing_values(alembic_config):
    newest_first = list(ScriptDirectory.from_config(alembic_config).walk_revisions())

    for migration in reversed(newest_first):
        expected_values = read_all_values()
        command.upgrade(alembic_config, migration.revision)
        assert read_all_values() >= expected_values
        populate_empty_tables()

    assert {table_name for table_name, *_ in read_all_values()} == set(db.metadata.tables)


def test_downgrade_removes_every_table(alembic_config):
    command.upgrade(alembic_config, "head")

    command.downgrade(alembic_config, "base")

    assert reflect_tables() == []
