from calendar import monthrange
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import Date, bindparam

ONE_DAY = timedelta(days=1)

RANGE_START = bindparam("range_start", type_=Date)
RANGE_END = bindparam("range_end", type_=Date)


@dataclass(frozen=True, slots=True)
class DateRange:
    """The dates from `start_date` to `end_date`, inclusive."""

    start_date: date
    end_date: date

    def __contains__(self, day: date) -> bool:
        return self.start_date <= day <= self.end_date

    def build_parameters(self) -> dict[str, object]:
        """Return the values of `RANGE_START` and `RANGE_END`."""
        return {"range_start": self.start_date, "range_end": self.end_date}

    def count_days(self) -> int:
        return (self.end_date - self.start_date).days + 1

    def list_dates(self) -> list[date]:
        return [self.start_date + offset * ONE_DAY for offset in range(self.count_days())]


def get_month_range(day: date) -> DateRange:
    """Return the calendar month that contains `day`."""
    _, day_count = monthrange(day.year, day.month)
    return DateRange(day.replace(day=1), day.replace(day=day_count))


def is_in_any_range(day: date, date_ranges: Iterable[DateRange]) -> bool:
    return any(day in date_range for date_range in date_ranges)
