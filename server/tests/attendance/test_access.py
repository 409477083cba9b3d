import pytest

from tests.attendance.sample_data import MONDAY, RULE_BODY
from tests.support.uploads import upload_photo

REPORT_URLS = [f"/attendance/reports/day?date={MONDAY}", "/attendance/reports/month?month=2027-03"]


@pytest.fixture
async def other_admin(create_attendance_client, create_company):
    admin = await create_attendance_client(role="admin", company=await create_company())
    await admin.save_rule("2026-06-01 08:00", workStart="07:00")
    return admin


@pytest.mark.parametrize(
    ("method", "url", "body"),
    [
        ("PUT", "/attendance/rule", RULE_BODY),
        ("PUT", f"/attendance/calendar/{MONDAY}", {"isWorkday": False}),
        ("GET", "/attendance/export", None),
        *(("GET", url, None) for url in REPORT_URLS),
    ],
)
async def test_admin_route_rejects_a_manager(create_user, create_client, method, url, body):
    client = await create_client(await create_user(role="manager"))

    response = await client.request(method, url, json=body)

    assert response.status_code == 403


async def test_employee_cannot_read_a_colleagues_history(attendance_admin, attendee):
    response = await attendee.client.get(f"/attendance?userId={attendance_admin.user.id}")

    assert response.status_code == 404


async def test_admin_cannot_read_a_history_in_another_company(other_admin, attendee):
    response = await other_admin.client.get(f"/attendance?userId={attendee.user.id}")

    assert response.status_code == 404


@pytest.mark.parametrize("url", REPORT_URLS)
async def test_department_of_another_company_matches_nobody(
    other_admin, create_department, create_user, url
):
    department = await create_department()
    await create_user(department_id=department.id)

    response = await other_admin.client.get(f"{url}&departmentId={department.id}")

    assert response.json()["items"] == []


async def test_rule_and_holidays_of_another_company_do_not_apply(attendee, other_admin):
    await other_admin.set_calendar_day(MONDAY, is_workday=False)

    await attendee.attend_day(MONDAY)

    assert await attendee.get_day_status(MONDAY) == "normal"


async def test_record_id_of_another_company_reads_and_changes_nothing(other_admin, attendee):
    record = (await attendee.check_in(f"{MONDAY} 08:55")).json()

    response = await other_admin.check_in(f"{MONDAY} 08:00", id=record["id"])

    assert response.json()["code"] == "id_conflict"
    assert await attendee.list_records() == [record]


async def test_photo_key_of_another_company_gets_422(other_admin, attendee):
    photo_key = await upload_photo(attendee.client, width=48, height=64)

    response = await other_admin.check_in(f"{MONDAY} 08:55", photoKey=photo_key)

    assert response.json()["code"] == "media_not_found"
