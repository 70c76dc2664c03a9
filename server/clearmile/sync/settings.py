from uuid import UUID

from clearmile.database import begin_write_transaction, db
from clearmile.sync.models import AccountSettings


def get_settings(owner_id: UUID) -> dict[str, object]:
    settings = db.session.get(AccountSettings, owner_id)
    return settings.chosen_values if settings else {}


def update_settings(owner_id: UUID, changes: dict[str, object]) -> None:
    begin_write_transaction()
    chosen_values = get_settings(owner_id) | changes
    db.session.merge(AccountSettings(owner_id=owner_id, chosen_values=chosen_values))
    db.session.commit()
