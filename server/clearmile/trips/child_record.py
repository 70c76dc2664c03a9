from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, declared_attr

from clearmile.sync.models import OwnedRecord


class TripChildRecord(OwnedRecord):
    """A record that is uploaded, pulled and deleted with its trip."""

    __abstract__ = True

    trip_id: Mapped[UUID]

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[ForeignKeyConstraint, Index]:
        return (
            ForeignKeyConstraint(
                ["owner_id", "trip_id"], ["trips.owner_id", "trips.id"], ondelete="CASCADE"
            ),
            Index(None, "owner_id", "trip_id"),
        )
