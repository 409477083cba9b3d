import pytest

from tests.attendance.sample_data import MONDAY, OUTSIDE_FIELDS, SATURDAY, TUESDAY, parse_local_time

REPORT_PATH = "/attendance/reports/month"


def list_names(report):
    return [row["name"] for row in report["items"]]


async def test_totals_count_each_kind_of_day(attendee, create_leave):
    await attendee.attend_day("2027-03-01")
    await attendee.attend_day("2027-03-02", "09:10", "17:40")
    await attendee.attend_day("2027-03-03", **OUTSIDE_FIELDS)
    await attendee.check_in("2027-03-04 08:55")
    await attendee.attend_day(SATURDAY)
    await create_leave(attendee.user, MONDAY, TUESDAY)

    assert await attendee.get_totals() == {
        "workdayCount": 23,
        "attendedDayCount": 4,
        "normalDayCount": 1,
        "lateCount": 1,
        "lateMinutes": 10,
        "earlyCount": 1,
        "earlyMinutes": 20,
        "outsideDayCount": 1,
        "missingRecordDayCount": 1,
        "absentDayCount": 1,
        "leaveDayCount": 2,
        "attendedRestDayCount": 1,
    }


async def test_late_totals_include_outside_and_incomplete_days(attendee):
    await attendee.attend_day(MONDAY, "09:10", **OUTSIDE_FIELDS)
    await attendee.check_in(f"{TUESDAY} 09:05")

    totals = await attendee.get_totals()

    assert (totals["lateCount"], totals["lateMinutes"]) == (2, 15)


async def test_late_and_early_totals_exclude_rest_days_and_leave(attendee, create_leave):
    await create_leave(attendee.user, MONDAY, MONDAY)
    await attendee.attend_day(MONDAY, "11:00", "15:00")
    await attendee.attend_day(SATURDAY, "11:00", "15:00")

    totals = await attendee.get_totals()

    assert (totals["lateCount"], totals["earlyCount"]) == (0, 0)


async def test_history_contains_only_the_requested_month(attendee):
    for day in ("2027-01-31", "2027-02-01", "2027-02-28", "2027-03-01"):
        await attendee.check_in(f"{day} 08:55")

    month = await attendee.get_json("/attendance", month="2027-02")

    assert [record["date"] for record in month["items"]] == ["2027-02-01", "2027-02-28"]


async def test_history_pages_its_records_but_not_its_totals(attendee):
    for day in (MONDAY, TUESDAY):
        await attendee.attend_day(day)
    whole_month = await attendee.get_json("/attendance")

    page = await attendee.get_json("/attendance", offset=1, limit=2)

    assert page == whole_month | {"items": whole_month["items"][1:3], "nextOffset": 3}


@pytest.mark.parametrize("month", ["2027-13", "2027-3", "0000-01", "2027-03-01"])
async def test_invalid_month_gets_422(attendee, month):
    response = await attendee.client.get("/attendance", params={"month": month})

    assert response.status_code == 422


async def test_report_totals_equal_the_history_totals(attendance_admin, attendee):
    await attendee.attend_day(MONDAY, "09:10")

    report = await attendance_admin.get_json(REPORT_PATH)

    assert report["items"][1]["totals"] == await attendee.get_totals()


@pytest.mark.usefixtures("attendee")
async def test_report_is_paged_by_name(attendance_admin, create_user):
    await create_user(name="Chen Jie")

    report = await attendance_admin.get_json(REPORT_PATH, offset=1, limit=1)

    assert (list_names(report), report["nextOffset"]) == (["Chen Jie"], 2)


async def test_report_covers_users_employed_during_the_month(attendance_admin, create_user):
    await create_user(name="Invited", first_signed_in_at=None)
    for name, local_time in (
        ("Left in February", "2027-02-28 23:59"),
        ("Left in March", "2027-03-01"),
    ):
        await create_user(name=name, active=False, deactivated_at=parse_local_time(local_time))

    report = await attendance_admin.get_json(REPORT_PATH)

    assert list_names(report) == ["Admin", "Left in March"]
