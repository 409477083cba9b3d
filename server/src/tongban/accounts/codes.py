"""Six-digit one-time sign-in codes."""

import hmac
import secrets
from datetime import datetime, timedelta
from typing import Protocol

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.models import SignInCode

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5


class CodeVerifier(Protocol):
    async def verify_code(
        self, db_session: AsyncSession, email: str, code: str, now: datetime
    ) -> bool:
        """Return whether `code` is valid for `email`. The caller commits in both cases."""


class StoredCodeVerifier:
    """Accepts the latest code of `issue_code` once, and counts wrong attempts."""

    def __init__(self, secret_key: SecretStr) -> None:
        self.secret_key = secret_key

    async def verify_code(
        self, db_session: AsyncSession, email: str, code: str, now: datetime
    ) -> bool:
        stored_code = await db_session.get(SignInCode, email, with_for_update=True)
        if (
            stored_code is None
            or stored_code.expires_at <= now
            or stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS
        ):
            return False
        if not hmac.compare_digest(stored_code.code_hash, hash_code(email, code, self.secret_key)):
            stored_code.failed_attempt_count += 1
            return False
        await db_session.delete(stored_code)
        return True


def hash_code(email: str, code: str, secret_key: SecretStr) -> str:
    """Return a keyed hash, because an unkeyed hash of six digits is reversible by enumeration."""
    key = secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{email}:{code}".encode(), "sha256").hexdigest()


async def issue_code(
    db_session: AsyncSession, email: str, *, secret_key: SecretStr, expires_at: datetime
) -> str:
    """Return a new random code for `email`, which replaces any earlier one."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_hash": hash_code(email, code, secret_key),
        "expires_at": expires_at,
        "failed_attempt_count": 0,
    }
    await db_session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    return code
