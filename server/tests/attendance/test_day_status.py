import pytest

from tests.attendance.sample_data import (
    MONDAY,
    OUTSIDE_FIELDS,
    SATURDAY,
    THURSDAY,
    TUESDAY,
    WEDNESDAY,
    parse_local_time,
)


@pytest.mark.parametrize(
    ("day", "expected_status"),
    [(SATURDAY, "restDay"), (TUESDAY, "absent"), (WEDNESDAY, "notCheckedIn"), (THURSDAY, None)],
)
async def test_status_on_wednesday_of_a_day_without_records(attendee, day, expected_status):
    assert await attendee.get_day_status(day) == expected_status


@pytest.mark.parametrize(
    ("check_in_time", "check_out_time", "fields", "expected_status"),
    [
        ("09:10", "17:00", OUTSIDE_FIELDS, "outside"),
        ("09:10", "17:00", {}, "late"),
        ("08:55", "17:00", {}, "early"),
        ("08:55", "18:05", {}, "normal"),
    ],
)
async def test_complete_day_has_the_first_status_that_applies(
    attendee, check_in_time, check_out_time, fields, expected_status
):
    await attendee.attend_day(MONDAY, check_in_time, check_out_time, **fields)

    assert await attendee.get_day_status(MONDAY) == expected_status


async def test_past_day_without_check_out_is_a_missing_record(attendee):
    await attendee.check_in(f"{TUESDAY} 08:55", **OUTSIDE_FIELDS)

    assert await attendee.get_day_status(TUESDAY) == "missingRecord"


async def test_check_out_without_check_in_is_a_missing_record_on_the_same_day(attendee):
    await attendee.check_out(f"{WEDNESDAY} 09:30")

    assert await attendee.get_day_status(WEDNESDAY) == "missingRecord"


@pytest.mark.parametrize(
    ("time_on_tuesday", "expected_status"), [("03:59", "normal"), ("04:00", "missingRecord")]
)
async def test_day_stays_open_for_check_out_until_0400(
    attendee, clock, time_on_tuesday, expected_status
):
    await attendee.check_in(f"{MONDAY} 08:55")

    clock.set_time(parse_local_time(f"{TUESDAY} {time_on_tuesday}"))

    assert await attendee.get_day_status(MONDAY) == expected_status


async def test_approved_leave_covers_the_workdays_of_its_range(attendee, create_leave):
    await create_leave(attendee.user, SATURDAY, MONDAY)

    statuses = [await attendee.get_day_status(day) for day in (SATURDAY, MONDAY, TUESDAY)]

    assert statuses == ["restDay", "leave", "absent"]


async def test_pending_leave_does_not_replace_absence(attendee, create_leave):
    await create_leave(attendee.user, MONDAY, MONDAY, is_approved=False)

    assert await attendee.get_day_status(MONDAY) == "absent"


@pytest.mark.parametrize("column_name", ["first_signed_in_at", "joined_at"])
@pytest.mark.usefixtures("attendance_admin")
async def test_days_before_employment_are_not_absent(create_attendance_client, column_name):
    employee = await create_attendance_client(**{column_name: parse_local_time(f"{TUESDAY} 07:00")})

    assert [await employee.get_day_status(day) for day in (MONDAY, TUESDAY)] == [None, "absent"]


async def test_days_before_the_first_rule_are_not_absent(create_attendance_client):
    admin = await create_attendance_client(role="admin")

    await admin.save_rule(f"{TUESDAY} 07:00")

    assert [await admin.get_day_status(day) for day in (MONDAY, TUESDAY)] == [None, "absent"]


@pytest.fixture
async def deactivated_user_id(create_user):
    """The id of a user who was deactivated on Monday evening."""
    user = await create_user(active=False, deactivated_at=parse_local_time(f"{MONDAY} 19:00"))
    return str(user.id)


async def test_days_after_deactivation_are_not_absent(attendance_admin, deactivated_user_id):
    assert await attendance_admin.get_day_status(MONDAY, userId=deactivated_user_id) == "absent"
    assert await attendance_admin.get_day_status(TUESDAY, userId=deactivated_user_id) is None


async def test_reactivation_does_not_make_inactive_days_absent(
    attendance_admin, deactivated_user_id
):
    await attendance_admin.client.patch(f"/users/{deactivated_user_id}", json={"active": True})

    statuses = [
        await attendance_admin.get_day_status(day, userId=deactivated_user_id)
        for day in (TUESDAY, WEDNESDAY)
    ]
    assert statuses == [None, "notCheckedIn"]
