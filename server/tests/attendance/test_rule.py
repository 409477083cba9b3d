import pytest

from tests.attendance.sample_data import MONDAY, OFFICE, RULE_BODY, SATURDAY, TUESDAY, WEDNESDAY
from tests.support.responses import get_error_fields


async def test_rule_is_404_until_it_is_saved(create_user, create_client):
    client = await create_client(await create_user())

    assert (await client.get("/attendance/rule")).status_code == 404


async def test_employee_reads_the_saved_rule(attendee, company):
    rule = await attendee.get_json("/attendance/rule")

    assert rule == RULE_BODY | {"companyId": str(company.id), "workdays": [1, 2, 3, 4, 5]}


async def test_radius_defaults_to_300_m(attendance_admin):
    body = {"workStart": "09:00", "workEnd": "18:00", **OFFICE}

    response = await attendance_admin.client.put("/attendance/rule", json=body)

    assert response.json()["radiusM"] == 300


async def test_omitted_workdays_keep_their_value(attendance_admin):
    await attendance_admin.save_rule(f"{MONDAY} 12:00", workdays=[7, 1, 1])

    response = await attendance_admin.save_rule(f"{TUESDAY} 12:00")

    assert response.json()["workdays"] == [1, 7]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("workStart", "24:00"),
        ("workEnd", "09:00"),
        ("radiusM", 0),
        ("lat", 91),
        ("timezone", "Mars/Olympus"),
        ("workdays", []),
    ],
)
async def test_invalid_rule_field_gets_422(attendance_admin, field, value):
    response = await attendance_admin.save_rule(f"{MONDAY} 12:00", **{field: value})

    assert get_error_fields(response) == [field]


async def test_new_rule_applies_to_later_records(attendance_admin, attendee):
    await attendance_admin.save_rule(f"{MONDAY} 12:00", workStart="08:00")

    response = await attendee.check_in(f"{TUESDAY} 08:55")

    assert response.json()["lateMinutes"] == 55


async def test_rule_edit_changes_no_past_record(attendance_admin, attendee):
    await attendee.attend_day(MONDAY)
    records = await attendee.list_records()

    await attendance_admin.save_rule(
        f"{TUESDAY} 12:00", workStart="08:00", lat=0, timezone="Europe/London"
    )

    assert await attendee.list_records() == records
    assert await attendee.get_day_status(MONDAY) == "normal"


async def test_new_workdays_change_no_past_day(attendance_admin, attendee):
    await attendance_admin.save_rule(f"{WEDNESDAY} 09:00", workdays=[6])

    assert await attendee.get_day_status(SATURDAY) == "restDay"
    assert await attendee.get_day_status(TUESDAY) == "absent"
    assert await attendee.get_day_status(WEDNESDAY) == "restDay"


async def test_record_before_the_first_version_uses_the_first_version(attendance_admin, attendee):
    await attendance_admin.save_rule(f"{MONDAY} 12:00", workStart="10:00")

    response = await attendee.check_in("2025-12-01 09:10")

    assert response.json()["status"] == "late"


async def test_rule_writes_the_company_timezone(attendance_admin, attendee):
    await attendance_admin.save_rule(f"{MONDAY} 12:00", timezone="Europe/London")

    assert (await attendee.get_json("/me"))["company"]["timezone"] == "Europe/London"


async def test_rule_change_is_published_to_the_company(
    attendance_admin, attendee, get_published_tags
):
    await attendance_admin.save_rule(f"{MONDAY} 12:00")

    assert await get_published_tags(attendee.user) == {"Attendance", "AttendanceRule"}
