"""The merge rules that every synced record follows."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import delete, func, insert, inspect, select

from clearmile.clock import get_now_ms
from clearmile.database import begin_write_transaction, db
from clearmile.errors import ApiError
from clearmile.schemas import convert_to_camel_case
from clearmile.sync.models import Entity, IssuedRevision, OwnedRecord, Tombstone

Upload = dict[str, Any]
RecordT = TypeVar("RecordT", bound=OwnedRecord)


def issue_revision(owner_id: UUID) -> int:
    """Return the account's next revision.

    It is at least the current time in milliseconds, so it still exceeds every phone's cursor after
    the database has been restored from a backup.
    """
    latest_revision = db.session.scalar(
        select(func.max(IssuedRevision.revision)).filter_by(owner_id=owner_id)
    )
    revision = max((latest_revision or 0) + 1, get_now_ms())
    db.session.execute(insert(IssuedRevision).values(owner_id=owner_id, revision=revision))
    return revision


@contextmanager
def begin_revision(owner_id: UUID) -> Iterator[int]:
    """Run the block as one write transaction, and yield the account's next revision."""
    begin_write_transaction()
    try:
        yield issue_revision(owner_id)
    except BaseException:
        db.session.rollback()
        raise
    db.session.commit()


def find_or_build_record(model: type[RecordT], owner_id: UUID, record_id: UUID) -> RecordT:
    """Return the stored record, or a new one that is not yet in the session."""
    return db.session.get(model, (owner_id, record_id)) or model(owner_id=owner_id, id=record_id)


def apply_upload(record: OwnedRecord, upload: Upload) -> None:
    """Copy the column values in `upload` to `record`. Absent fields keep their value.

    If `record` is already stored and `upload` has `edited_fields`, only those fields apply: the
    upload repeats a creation, and its other values may predate another phone's edits.
    """
    state = inspect(record)
    edited_fields = None if state.transient else upload.get("edited_fields")
    for name in upload.keys() & state.mapper.columns.keys():
        if edited_fields is None or convert_to_camel_case(name) in edited_fields:
            setattr(record, name, upload[name])
    if state.transient:
        check_required_columns(type(record), state.dict)


def check_required_columns(model: type[OwnedRecord], values: Upload) -> None:
    field_errors = {
        convert_to_camel_case(name): ["Required for a new record."]
        for name, column in inspect(model).columns.items()
        if values.get(name) is None and not column.nullable and column.default is None
    }
    if field_errors:
        raise ApiError(422, "incomplete_record", "Some of the details are missing.", field_errors)


def find_tombstone(entity: Entity, owner_id: UUID, record_id: UUID) -> Tombstone | None:
    return db.session.get(Tombstone, (owner_id, record_id, entity))


def save_tombstone(entity: Entity, owner_id: UUID, record_id: UUID, revision: int) -> None:
    db.session.merge(Tombstone(owner_id=owner_id, id=record_id, entity=entity, revision=revision))


def reissue_tombstone(entity: Entity, owner_id: UUID, record_id: UUID, revision: int) -> bool:
    """Return whether the record is deleted. If so, the uploader's next pull says so again."""
    tombstone = find_tombstone(entity, owner_id, record_id)
    if tombstone is not None:
        tombstone.revision = revision
    return tombstone is not None


def delete_record(model: type[OwnedRecord], owner_id: UUID, record_id: UUID) -> None:
    db.session.execute(delete(model).filter_by(owner_id=owner_id, id=record_id))
