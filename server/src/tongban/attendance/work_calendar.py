"""A company's rule versions, weekly workdays, holidays and make-up workdays."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, datetime

from tongban.attendance.date_ranges import DateRange
from tongban.attendance.enums import CalendarDayType, RecordKind
from tongban.attendance.models import AttendanceRule
from tongban.attendance.shifts import Shift
from tongban.attendance.statuses import CurrentDates, DayContext
from tongban.clock import get_local_date

DEFAULT_WORKDAYS = (1, 2, 3, 4, 5)


@dataclass(frozen=True)
class WorkCalendar:
    """`rule_versions` is ordered oldest first, and is empty until an admin saves the rule."""

    timezone: str
    rule_versions: Sequence[AttendanceRule] = ()
    holidays: Collection[date] = ()
    make_up_workdays: Collection[date] = ()

    def get_rule_at(self, instant: datetime) -> AttendanceRule | None:
        """Return the version in force at `instant`, else the first version."""
        versions = [rule for rule in self.rule_versions if rule.effective_at <= instant]
        return self._get_latest_or_first(versions)

    def is_weekly_workday(self, day: date) -> bool:
        """Return whether `day` is a workday when holidays and make-up workdays are ignored."""
        versions = [rule for rule in self.rule_versions if rule.effective_date <= day]
        rule = self._get_latest_or_first(versions)
        return day.isoweekday() in (DEFAULT_WORKDAYS if rule is None else rule.workdays)

    def get_day_type(self, day: date) -> CalendarDayType:
        if day in self.holidays:
            return CalendarDayType.HOLIDAY
        if day in self.make_up_workdays:
            return CalendarDayType.MAKE_UP_WORKDAY
        return CalendarDayType.WORKDAY if self.is_weekly_workday(day) else CalendarDayType.REST_DAY

    def is_workday(self, day: date) -> bool:
        return self.get_day_type(day) in (CalendarDayType.WORKDAY, CalendarDayType.MAKE_UP_WORKDAY)

    def count_workdays(self, date_range: DateRange) -> int:
        return sum(self.is_workday(day) for day in date_range.list_dates())

    def get_current_dates(self, now: datetime) -> CurrentDates:
        rule = self.get_rule_at(now)
        if rule is None:
            today = get_local_date(now, self.timezone)
            return CurrentDates(check_in_date=today, check_out_date=today)
        shift = Shift(rule.work_start, rule.work_end, self.timezone)
        return CurrentDates(
            check_in_date=shift.get_attendance_date(RecordKind.IN, now),
            check_out_date=shift.get_attendance_date(RecordKind.OUT, now),
        )

    def list_day_contexts(self, date_range: DateRange, now: datetime) -> list[DayContext]:
        current_dates = self.get_current_dates(now)
        first_rule_date = self.rule_versions[0].effective_date if self.rule_versions else date.max
        return [
            DayContext(day, self.is_workday(day), day >= first_rule_date, current_dates)
            for day in date_range.list_dates()
        ]

    def _get_latest_or_first(self, versions: Sequence[AttendanceRule]) -> AttendanceRule | None:
        return versions[-1] if versions else next(iter(self.rule_versions), None)
