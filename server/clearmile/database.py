import sqlite3

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import Engine, MetaData, event, text
from sqlalchemy.orm import DeclarativeBase


class Model(DeclarativeBase):
    # Alembic can alter only named constraints on SQLite.
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s_%(referred_table_name)s",
            "pk": "pk_%(table_name)s",
        }
    )


db = SQLAlchemy(metadata=Model.metadata)


@event.listens_for(Engine, "connect")
def configure_connection(connection: sqlite3.Connection, _connection_record: object) -> None:
    connection.execute("PRAGMA journal_mode = WAL")
    connection.execute("PRAGMA foreign_keys = ON")
    # Overwrites deleted rows, so that a deleted account does not linger in free pages.
    connection.execute("PRAGMA secure_delete = ON")


def begin_write_transaction() -> None:
    """Commit pending work, then hold SQLite's write lock until the next commit or rollback.

    The sqlite3 driver opens a transaction only at the first write. Call this before a
    read-modify-write sequence or a savepoint, so that no other writer runs in between.
    """
    db.session.commit()
    db.session.execute(text("BEGIN IMMEDIATE"))
