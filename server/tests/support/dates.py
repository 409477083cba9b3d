"""The initial time of the test clock, and dates in the default company's timezone."""

from datetime import UTC, date, datetime, timedelta

# Wednesday, 10:00 in Asia/Shanghai.
DEFAULT_TIME = datetime(2027, 3, 10, 2, 0, tzinfo=UTC)
TODAY = date(2027, 3, 10)
YESTERDAY = TODAY - timedelta(days=1)
TOMORROW = TODAY + timedelta(days=1)

# Far from `DEFAULT_TIME`, so that a test can move the clock in either direction.
DISTANT_PAST = datetime(2020, 1, 1, tzinfo=UTC)
DISTANT_FUTURE = datetime(2100, 1, 1, tzinfo=UTC)
