import pytest

from tests.attendance.sample_data import MONDAY, TUESDAY, build_device_times
from tests.support.responses import get_error


async def test_captured_at_0855_and_uploaded_at_1030_is_normal_at_0855(attendee):
    device_times = build_device_times(f"{MONDAY} 08:55", f"{MONDAY} 10:30")

    response = await attendee.check_in(f"{MONDAY} 10:30", **device_times)

    record = response.json()
    assert (record["status"], record["at"]) == ("normal", f"{MONDAY}T08:55:00+08:00")
    assert record["receivedAt"] == f"{MONDAY}T10:30:00+08:00"


async def test_online_at_0920_on_a_phone_set_to_0855_is_late(attendee):
    device_times = build_device_times(f"{MONDAY} 08:55", f"{MONDAY} 08:55")

    response = await attendee.check_in(f"{MONDAY} 09:20", **device_times)

    assert (response.json()["status"], response.json()["lateMinutes"]) == ("late", 20)


async def test_record_time_is_never_later_than_received_at(attendee):
    device_times = build_device_times(f"{MONDAY} 18:05", f"{MONDAY} 17:00")

    response = await attendee.check_out(f"{MONDAY} 17:00", **device_times)

    assert response.json()["at"] == f"{MONDAY}T17:00:00+08:00"


async def test_upload_on_the_next_day_keeps_the_capture_date(attendee):
    device_times = build_device_times(f"{MONDAY} 08:55", f"{TUESDAY} 10:00")

    response = await attendee.check_in(f"{TUESDAY} 10:00", **device_times)

    assert response.json()["date"] == MONDAY


@pytest.mark.parametrize(
    ("sent_time", "expected_flags"), [("08:57:00", []), ("08:57:01", ["delayedUpload"])]
)
async def test_delay_over_two_minutes_is_flagged(attendee, sent_time, expected_flags):
    device_times = build_device_times(f"{MONDAY} 08:55", f"{MONDAY} {sent_time}")

    response = await attendee.check_in(f"{MONDAY} {sent_time}", **device_times)

    assert response.json()["flags"] == expected_flags


async def test_delay_over_31_days_gets_422(attendee):
    device_times = build_device_times("2027-02-05 08:54", f"{MONDAY} 08:55")

    response = await attendee.check_in(f"{MONDAY} 08:55", **device_times)

    assert get_error(response) == (422, "capture_too_old")


async def test_captured_at_without_sent_at_gets_422(attendee):
    response = await attendee.check_in(f"{MONDAY} 10:30", capturedAt=f"{MONDAY}T08:55:00+08:00")

    assert response.status_code == 422


async def test_delayed_record_uses_the_rule_in_force_at_capture(attendance_admin, attendee):
    await attendance_admin.save_rule(f"{MONDAY} 10:00", workStart="08:00")
    device_times = build_device_times(f"{MONDAY} 08:55", f"{MONDAY} 10:30")

    response = await attendee.check_in(f"{MONDAY} 10:30", **device_times)

    assert response.json()["status"] == "normal"
