import pytest

from tests.attendance.sample_data import MONDAY, SATURDAY, TUESDAY, WEDNESDAY


def get_day_type(response, day):
    return next(entry["type"] for entry in response.json()["days"] if entry["date"] == day)


async def test_october_2026_has_18_workdays(attendance_admin):
    for day_number in range(1, 8):
        await attendance_admin.set_calendar_day(f"2026-10-0{day_number}", is_workday=False)
    await attendance_admin.set_calendar_day("2026-10-10", is_workday=True)

    calendar = await attendance_admin.get_json("/attendance/calendar", month="2026-10")

    assert calendar["workdayCount"] == 18


async def test_holiday_is_a_rest_day(attendance_admin, attendee):
    response = await attendance_admin.set_calendar_day(MONDAY, is_workday=False)

    assert get_day_type(response, MONDAY) == "holiday"
    assert await attendee.get_day_status(MONDAY) == "restDay"


async def test_make_up_workday_requires_attendance(attendance_admin, attendee):
    response = await attendance_admin.set_calendar_day(SATURDAY, is_workday=True)

    assert get_day_type(response, SATURDAY) == "makeUpWorkday"
    assert await attendee.get_day_status(SATURDAY) == "absent"


async def test_setting_the_weekly_value_removes_a_holiday(attendance_admin):
    await attendance_admin.set_calendar_day(MONDAY, is_workday=False)

    response = await attendance_admin.set_calendar_day(MONDAY, is_workday=True)

    assert get_day_type(response, MONDAY) == "workday"


async def test_setting_a_holiday_twice_keeps_it(attendance_admin):
    await attendance_admin.set_calendar_day(MONDAY, is_workday=False)

    response = await attendance_admin.set_calendar_day(MONDAY, is_workday=False)

    assert get_day_type(response, MONDAY) == "holiday"


async def test_setting_a_holiday_without_a_rule_gets_409(create_attendance_client):
    admin = await create_attendance_client(role="admin")

    response = await admin.set_calendar_day(MONDAY, is_workday=False)

    assert response.status_code == 409


async def test_workday_count_excludes_weekends_and_holidays(attendance_admin, attendee):
    await attendance_admin.set_calendar_day(TUESDAY, is_workday=False)

    result = await attendee.get_json("/attendance/workdays", startDate=SATURDAY, endDate=WEDNESDAY)

    assert result == {"workdayCount": 2}


async def test_workdays_are_monday_to_friday_without_a_rule(create_attendance_client):
    employee = await create_attendance_client()

    result = await employee.get_json("/attendance/workdays", startDate=SATURDAY, endDate=WEDNESDAY)

    assert result == {"workdayCount": 3}


@pytest.mark.parametrize("end_date", [SATURDAY, "2031-01-01"])
async def test_reversed_or_overlong_range_gets_422(attendee, end_date):
    params = {"startDate": MONDAY, "endDate": end_date}

    response = await attendee.client.get("/attendance/workdays", params=params)

    assert response.status_code == 422
