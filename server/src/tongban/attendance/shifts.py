"""Work hours: the date that a record belongs to, and its late or early minutes."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from tongban.attendance.date_ranges import ONE_DAY
from tongban.attendance.enums import RecordKind

CHECK_OUT_CUTOFF = timedelta(hours=4)
ONE_MINUTE = timedelta(minutes=1)


@dataclass(frozen=True, slots=True)
class Shift:
    work_start: time
    work_end: time
    timezone: str

    @property
    def is_overnight(self) -> bool:
        return self.work_end < self.work_start

    def get_attendance_date(self, kind: RecordKind, at: datetime) -> date:
        wall_clock_time = at.astimezone(ZoneInfo(self.timezone)).replace(tzinfo=None)
        return (wall_clock_time - self._get_day_cutoff(kind)).date()

    def count_late_minutes(self, check_in_at: datetime) -> int:
        start_date = self.get_attendance_date(RecordKind.IN, check_in_at)
        starts_at = self._build_instant(start_date, self.work_start)
        return max(0, (_truncate_to_minute(check_in_at) - starts_at) // ONE_MINUTE)

    def count_early_minutes(self, check_out_at: datetime) -> int:
        start_date = self.get_attendance_date(RecordKind.OUT, check_out_at)
        end_date = start_date + ONE_DAY if self.is_overnight else start_date
        ends_at = self._build_instant(end_date, self.work_end)
        return max(0, (ends_at - _truncate_to_minute(check_out_at)) // ONE_MINUTE)

    def _get_day_cutoff(self, kind: RecordKind) -> timedelta:
        """Return the time after midnight until which a record belongs to the previous date."""
        start_offset = _get_midnight_offset(self.work_start)
        if self.is_overnight:
            return (start_offset + _get_midnight_offset(self.work_end)) / 2
        if kind == RecordKind.OUT:
            return min(CHECK_OUT_CUTOFF, start_offset)
        return timedelta()

    def _build_instant(self, day: date, time_of_day: time) -> datetime:
        return datetime.combine(day, time_of_day, ZoneInfo(self.timezone)).astimezone(UTC)


def _get_midnight_offset(time_of_day: time) -> timedelta:
    return timedelta(hours=time_of_day.hour, minutes=time_of_day.minute)


def _truncate_to_minute(instant: datetime) -> datetime:
    return instant.replace(second=0, microsecond=0)
