import pytest

from tests.attendance.sample_data import MONDAY, OUTSIDE_FIELDS, SATURDAY, WEDNESDAY

REPORT_PATH = "/attendance/reports/day"
LIST_URLS = [f"{REPORT_PATH}?date={MONDAY}", "/attendance/reports/month?month=2027-03"]


def list_statuses(report):
    return [(row["name"], row["status"]) for row in report["items"]]


@pytest.fixture
async def users_with_each_status(create_attendance_client, attendance_admin, create_leave):
    """One user for each status on Monday. The admin is absent."""
    await (await create_attendance_client(name="A")).attend_day(MONDAY)
    await (await create_attendance_client(name="B")).attend_day(MONDAY, isLocationMocked=True)
    await (await create_attendance_client(name="C")).attend_day(MONDAY, "08:55", "17:00")
    await (await create_attendance_client(name="D")).attend_day(MONDAY, "09:10")
    await (await create_attendance_client(name="E")).attend_day(MONDAY, **OUTSIDE_FIELDS)
    await (await create_attendance_client(name="F")).check_out(f"{MONDAY} 18:05")
    await create_leave((await create_attendance_client(name="G")).user, MONDAY, MONDAY)


@pytest.mark.usefixtures("users_with_each_status")
async def test_exceptions_come_first(attendance_admin):
    report = await attendance_admin.get_json(REPORT_PATH, date=MONDAY)

    assert list_statuses(report) == [
        ("Admin", "absent"),
        ("F", "missingRecord"),
        ("E", "outside"),
        ("D", "late"),
        ("C", "early"),
        ("B", "normal"),
        ("A", "normal"),
        ("G", "leave"),
    ]


@pytest.mark.usefixtures("users_with_each_status")
async def test_exceptions_filter_includes_flagged_records(attendance_admin):
    report = await attendance_admin.get_json(
        REPORT_PATH, date=MONDAY, exceptionsOnly=True, offset=4
    )

    assert list_statuses(report) == [("C", "early"), ("B", "normal")]


@pytest.mark.usefixtures("users_with_each_status")
async def test_summary_counts_every_user_regardless_of_the_page(attendance_admin):
    report = await attendance_admin.get_json(REPORT_PATH, date=MONDAY, limit=1)

    summary = report["summary"]
    assert (summary["userCount"], summary["attendedCount"], summary["exceptionCount"]) == (8, 6, 6)
    assert (summary["statusCounts"]["normal"], summary["statusCounts"]["leave"]) == (2, 1)


@pytest.mark.usefixtures("users_with_each_status")
async def test_each_row_equals_the_day_in_that_users_history(attendance_admin):
    report = await attendance_admin.get_json(REPORT_PATH, date=MONDAY)

    for row in report["items"]:
        history = await attendance_admin.get_json("/attendance", userId=row["id"])
        assert {"date": MONDAY, "status": row["status"]} in history["days"]
        assert row["records"] == history["items"]


async def test_today_without_a_record_is_not_checked_in(attendance_admin):
    report = await attendance_admin.get_json(REPORT_PATH, date=WEDNESDAY)

    assert list_statuses(report) == [("Admin", "notCheckedIn")]


async def test_rest_day_has_no_exceptions(attendance_admin, attendee):
    await attendee.attend_day(SATURDAY, "11:00")

    report = await attendance_admin.get_json(REPORT_PATH, date=SATURDAY, exceptionsOnly=True)

    assert (report["items"], report["summary"]["isWorkday"]) == ([], False)


async def test_user_who_has_not_signed_in_is_omitted(attendance_admin, create_user):
    await create_user(first_signed_in_at=None)

    report = await attendance_admin.get_json(REPORT_PATH, date=MONDAY)

    assert report["summary"]["userCount"] == 1


@pytest.mark.parametrize("url", LIST_URLS)
async def test_report_filters_by_department(attendance_admin, create_department, create_user, url):
    department = await create_department(name="Design")
    await create_user(department_id=department.id)

    response = await attendance_admin.client.get(f"{url}&departmentId={department.id}")

    assert [row["departmentName"] for row in response.json()["items"]] == ["Design"]


@pytest.mark.parametrize("url", [*LIST_URLS, "/attendance"])
async def test_statement_count_is_independent_of_row_count(
    attendance_admin, create_attendance_client, count_statements, url
):
    initial_statement_count = await count_statements(attendance_admin.client, url)
    await attendance_admin.attend_day(MONDAY)
    for check_in_time in ("08:55", "09:10"):
        await (await create_attendance_client()).attend_day(MONDAY, check_in_time)

    assert await count_statements(attendance_admin.client, url) == initial_statement_count
