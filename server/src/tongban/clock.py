from datetime import UTC, date, datetime
from typing import Protocol
from zoneinfo import ZoneInfo


class Clock(Protocol):
    def get_current_time(self) -> datetime:
        """Return the current time as an aware UTC datetime."""


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)


def get_local_date(instant: datetime, timezone: str) -> date:
    """Return the calendar date of `instant` in the IANA zone `timezone`."""
    return instant.astimezone(ZoneInfo(timezone)).date()
