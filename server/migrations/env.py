from alembic import context
from flask import current_app

from clearmile.database import db

with db.engine.connect() as connection:
    # Batch operations rebuild a table by dropping it, which would cascade to its child rows.
    connection.exec_driver_sql("PRAGMA foreign_keys = OFF")
    # The sqlite3 driver opens no transaction for DDL; with one, a failed upgrade changes nothing.
    connection.exec_driver_sql("BEGIN IMMEDIATE")
    context.configure(
        connection=connection,
        target_metadata=db.metadata,
        **current_app.extensions["migrate"].configure_args,
    )
    context.run_migrations()
    connection.commit()
    # Keeps this connection, with foreign keys off, out of the pool.
    connection.invalidate()
