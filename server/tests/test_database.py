from concurrent.futures import ThreadPoolExecutor

from clearmile.auth.models import User
from clearmile.database import begin_write_transaction, db


def test_50_concurrent_writers_lose_no_update(app, account):
    def append_to_name(_index):
        with app.app_context():
            user = db.session.get(User, account.id)
            begin_write_transaction()
            user.display_name += "+"
            db.session.commit()

    with ThreadPoolExecutor(50) as executor:
        list(executor.map(append_to_name, range(50)))

    db.session.expire_all()
    assert db.session.get(User, account.id).display_name.count("+") == 50
