from datetime import UTC, datetime, time

import pytest

from tests.attendance.sample_data import MONDAY, TUESDAY, parse_local_time
from tongban.attendance.enums import RecordKind
from tongban.attendance.shifts import Shift

DAY_SHIFT = Shift(time(9), time(18), "Asia/Shanghai")
NIGHT_SHIFT = Shift(time(22), time(6), "Asia/Shanghai")
DAWN_SHIFT = Shift(time(2), time(10), "Asia/Shanghai")


@pytest.mark.parametrize(
    ("shift", "kind", "time_on_tuesday", "expected_date"),
    [
        (DAY_SHIFT, "in", "00:00", TUESDAY),
        (DAY_SHIFT, "out", "03:59:59", MONDAY),
        (DAY_SHIFT, "out", "04:00", TUESDAY),
        (DAWN_SHIFT, "out", "03:00", TUESDAY),
        (NIGHT_SHIFT, "in", "00:30", MONDAY),
        (NIGHT_SHIFT, "out", "13:59", MONDAY),
        (NIGHT_SHIFT, "out", "14:00", TUESDAY),
        (NIGHT_SHIFT, "in", "14:00", TUESDAY),
    ],
)
def test_attendance_date_changes_at_the_cutoff(shift, kind, time_on_tuesday, expected_date):
    at = parse_local_time(f"{TUESDAY} {time_on_tuesday}").astimezone(UTC)

    assert shift.get_attendance_date(RecordKind(kind), at).isoformat() == expected_date


def test_overnight_check_in_after_midnight_is_late():
    assert NIGHT_SHIFT.count_late_minutes(parse_local_time(f"{TUESDAY} 00:30")) == 150


def test_overnight_check_out_before_midnight_is_early():
    assert NIGHT_SHIFT.count_early_minutes(parse_local_time(f"{MONDAY} 23:00")) == 420


def test_early_minutes_exclude_the_hour_that_daylight_saving_skips():
    shift = Shift(time(22), time(6), "Europe/Berlin")

    assert shift.count_early_minutes(datetime.fromisoformat("2027-03-28T01:00+01:00")) == 240
