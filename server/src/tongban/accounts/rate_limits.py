"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import bindparam, case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.models import RateLimitCounter
from tongban.errors import RateLimitError
from tongban.settings import Settings

RATE_LIMIT_WINDOW = timedelta(hours=1)

IS_WINDOW_EXPIRED = RateLimitCounter.expires_at <= bindparam("now")
WINDOW_END = bindparam("window_end", type_=RateLimitCounter.expires_at.type)

INCREMENT_STATEMENT = (
    insert(RateLimitCounter)
    .values(key=bindparam("counter_key"), attempt_count=1, expires_at=WINDOW_END)
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key],
        set_={
            "attempt_count": case((IS_WINDOW_EXPIRED, 1), else_=RateLimitCounter.attempt_count + 1),
            "expires_at": case((IS_WINDOW_EXPIRED, WINDOW_END), else_=RateLimitCounter.expires_at),
        },
    )
    .returning(RateLimitCounter.attempt_count)
)
DECREMENT_STATEMENT = (
    update(RateLimitCounter)
    .where(RateLimitCounter.key == bindparam("counter_key"))
    .values(attempt_count=RateLimitCounter.attempt_count - 1)
)


async def enforce_rate_limit(db_session: AsyncSession, key: str, limit: int, now: datetime) -> None:
    """Count an attempt of `key`, and raise `RateLimitError` if its window has more than `limit`."""
    parameters = {"counter_key": key, "now": now, "window_end": now + RATE_LIMIT_WINDOW}
    connection = await db_session.connection()
    if (await connection.scalars(INCREMENT_STATEMENT, parameters)).one() > limit:
        raise RateLimitError("rate_limited", f"Attempts exceed limit={limit} per hour")


class AttemptKind(StrEnum):
    """Each kind has its own counters, so wrong passwords do not block a code sign-in."""

    CODE_REQUEST = "code_request"
    CODE_CHECK = "code_check"
    PASSWORD_CHECK = "password_check"


@dataclass(frozen=True)
class RateLimiter:
    """Counts the attempts of one request per e-mail address and per client address."""

    db_session: AsyncSession
    settings: Settings
    client_address: str
    now: datetime

    async def consume_attempt(self, kind: AttemptKind, email: str) -> None:
        """Count an attempt and commit, or raise `RateLimitError`.

        Committing first makes the count survive a failed request and bound concurrent ones.
        """
        for key, limit in self._get_limits_by_key(kind, email).items():
            await enforce_rate_limit(self.db_session, key, limit, self.now)
        await self.db_session.commit()

    async def refund_attempt(self, kind: AttemptKind, email: str) -> None:
        """Undo `consume_attempt` after a success, so that only failures count."""
        parameters = [{"counter_key": key} for key in self._get_limits_by_key(kind, email)]
        connection = await self.db_session.connection()
        await connection.execute(DECREMENT_STATEMENT, parameters)

    def _get_limits_by_key(self, kind: AttemptKind, email: str) -> dict[str, int]:
        if kind == AttemptKind.CODE_REQUEST:
            client_limit = self.settings.hourly_code_requests_per_client
            email_limit = self.settings.hourly_code_requests_per_email
        else:
            client_limit = self.settings.hourly_failed_sign_ins_per_client
            email_limit = self.settings.hourly_failed_sign_ins_per_email
        return {
            f"{kind}:client:{self.client_address}": client_limit,
            f"{kind}:email:{email}": email_limit,
        }
