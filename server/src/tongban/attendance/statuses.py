"""The status of a record and of a day. Every screen and the export use these functions."""

from datetime import date
from typing import NamedTuple

from tongban.attendance.enums import DayStatus, RecordStatus


class CurrentDates(NamedTuple):
    """The attendance dates that a check-in and a check-out would get at the current time."""

    check_in_date: date
    check_out_date: date


class DayContext(NamedTuple):
    """The inputs of a day's status that are the same for every user of a company."""

    date: date
    is_workday: bool
    has_rule: bool
    current_dates: CurrentDates


class DayFacts(NamedTuple):
    """The inputs of a day's status that belong to one user."""

    is_employed: bool
    is_on_leave: bool
    has_check_in: bool
    has_check_out: bool
    is_outside: bool
    is_late: bool
    is_early: bool


def get_record_status(*, outside: bool, late_minutes: int, early_minutes: int) -> RecordStatus:
    if outside:
        return RecordStatus.OUTSIDE
    if late_minutes > 0:
        return RecordStatus.LATE
    return RecordStatus.EARLY if early_minutes > 0 else RecordStatus.NORMAL


def get_day_status(context: DayContext, facts: DayFacts) -> DayStatus | None:
    """Return None for a workday without records on which no attendance is due."""
    if not context.is_workday:
        return DayStatus.REST_DAY
    if facts.is_on_leave:
        return DayStatus.LEAVE
    if facts.has_check_in or facts.has_check_out:
        return _get_status_with_records(context, facts)
    return _get_status_without_records(context, facts)


def _get_status_without_records(context: DayContext, facts: DayFacts) -> DayStatus | None:
    today = context.current_dates.check_in_date
    if context.date > today or not context.has_rule or not facts.is_employed:
        return None
    return DayStatus.NOT_CHECKED_IN if context.date == today else DayStatus.ABSENT


def _get_status_with_records(context: DayContext, facts: DayFacts) -> DayStatus:
    is_check_out_closed = context.date < context.current_dates.check_out_date
    if not facts.has_check_in or (is_check_out_closed and not facts.has_check_out):
        return DayStatus.MISSING_RECORD
    if facts.is_outside:
        return DayStatus.OUTSIDE
    if facts.is_late:
        return DayStatus.LATE
    return DayStatus.EARLY if facts.is_early else DayStatus.NORMAL
