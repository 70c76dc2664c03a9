import unicodedata

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

password_hasher = PasswordHasher()


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send accented letters composed or decomposed."""
    return unicodedata.normalize("NFKC", password)


def hash_password(password: str) -> str:
    return password_hasher.hash(normalize_password(password))


def verify_password(password_hash: str, password: str) -> bool:
    try:
        return password_hasher.verify(password_hash, normalize_password(password))
    except VerifyMismatchError:
        return False
