"""A user's days and totals over a period: the calculation behind the screens and the export."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

from tongban.attendance.enums import DayStatus, RecordKind
from tongban.attendance.schemas import AttendanceTotals, AttendanceUser
from tongban.attendance.statuses import DayContext, DayFacts, get_day_status


class RecordResult(NamedTuple):
    """The columns of a record on which statuses and totals depend."""

    kind: RecordKind
    outside: bool
    late_minutes: int
    early_minutes: int


@dataclass(frozen=True, slots=True)
class TimesheetDay:
    date: date
    status: DayStatus | None
    # True for a workday, past or future, that counts for the user.
    is_scheduled: bool
    records: Sequence[RecordResult]

    def get_counted_records(self) -> Sequence[RecordResult]:
        """Return the records that count as attendance: none on a rest day or on leave."""
        return () if self.status in (DayStatus.REST_DAY, DayStatus.LEAVE) else self.records


@dataclass(frozen=True, slots=True)
class Timesheet:
    user: AttendanceUser
    days: Sequence[TimesheetDay]


def build_timesheet_day(
    context: DayContext,
    records: Sequence[RecordResult],
    *,
    is_employed: bool,
    is_on_leave: bool,
) -> TimesheetDay:
    kinds = {record.kind for record in records}
    facts = DayFacts(
        is_employed=is_employed,
        is_on_leave=is_on_leave,
        has_check_in=RecordKind.IN in kinds,
        has_check_out=RecordKind.OUT in kinds,
        is_outside=any(record.outside for record in records),
        is_late=any(record.late_minutes for record in records),
        is_early=any(record.early_minutes for record in records),
    )
    status = get_day_status(context, facts)
    is_scheduled = context.is_workday and (status is not None or (is_employed and context.has_rule))
    return TimesheetDay(context.date, status, is_scheduled, records)


def compute_totals(days: Sequence[TimesheetDay]) -> AttendanceTotals:
    """Late and early totals come from records, so an outside or incomplete day counts too."""
    status_counts = Counter(day.status for day in days)
    attended_days = [day for day in days if day.get_counted_records()]
    records = [record for day in attended_days for record in day.records]
    return AttendanceTotals(
        workday_count=sum(day.is_scheduled for day in days),
        attended_day_count=len(attended_days),
        normal_day_count=status_counts[DayStatus.NORMAL],
        late_count=sum(record.late_minutes > 0 for record in records),
        late_minutes=sum(record.late_minutes for record in records),
        early_count=sum(record.early_minutes > 0 for record in records),
        early_minutes=sum(record.early_minutes for record in records),
        outside_day_count=status_counts[DayStatus.OUTSIDE],
        missing_record_day_count=status_counts[DayStatus.MISSING_RECORD],
        absent_day_count=status_counts[DayStatus.ABSENT],
        leave_day_count=status_counts[DayStatus.LEAVE],
        attended_rest_day_count=sum(
            day.status == DayStatus.REST_DAY for day in days if day.records
        ),
    )
