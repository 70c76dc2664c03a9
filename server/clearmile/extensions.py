from pathlib import Path

from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_migrate import Migrate

from clearmile.database import db

jwt = JWTManager()
limiter = Limiter(key_func=get_remote_address)
mail = Mail()
migrate = Migrate(db=db, directory=str(Path(__file__).parent.parent / "migrations"))
