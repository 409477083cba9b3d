"""Password hashing. A hash takes about 0.3 s, so it runs in a thread."""

import unicodedata

from fastapi.concurrency import run_in_threadpool
from passlib.context import CryptContext
from pydantic import SecretStr

# Plain bcrypt ignores everything after 72 bytes, which is only 24 Chinese characters.
crypt_context = CryptContext(schemes=["bcrypt_sha256"])


async def hash_password(password: SecretStr) -> str:
    return await run_in_threadpool(crypt_context.hash, _normalize_password(password))


async def verify_password(password: SecretStr, password_hash: str | None) -> bool:
    """Return whether `password` matches. A missing `password_hash` takes as long as a mismatch."""
    return await run_in_threadpool(
        crypt_context.verify, _normalize_password(password), password_hash
    )


def _normalize_password(password: SecretStr) -> str:
    """Apply NFKC, so that keyboards that encode a character differently give one password."""
    return unicodedata.normalize("NFKC", password.get_secret_value())
