from datetime import datetime
from io import BytesIO

from openpyxl import load_workbook

from tests.attendance.sample_data import MONDAY, TUESDAY, build_position
from tongban.pagination import DEFAULT_PAGE_SIZE


async def download_workbook(admin, **params):
    response = await admin.client.get("/attendance/export", params=params)
    return load_workbook(BytesIO(response.raise_for_status().content))


def find_daily_cells(workbook, name, day):
    """Return the cells of the daily row of the user `name` on `day`, by column title."""
    header_cells, *rows = workbook["Daily"].iter_rows()
    row_key = (name, datetime.fromisoformat(day))
    cells = next(row for row in rows if (row[0].value, row[3].value) == row_key)
    return {header.value: cell for header, cell in zip(header_cells, cells, strict=True)}


async def test_summary_sheet_contains_the_totals_of_the_screens(attendance_admin, attendee):
    await attendee.attend_day(MONDAY, "09:10", "17:40")

    workbook = await download_workbook(attendance_admin)

    totals = await attendee.get_totals()
    assert list(workbook["Summary"].values)[2] == (
        "He Tao",
        attendee.user.email,
        None,
        *totals.values(),
    )


async def test_daily_sheet_has_date_and_number_cells(attendance_admin, attendee):
    await attendee.check_in(f"{MONDAY} 09:10")
    await attendee.check_out(f"{TUESDAY} 00:30")

    cells = find_daily_cells(await download_workbook(attendance_admin), "He Tao", MONDAY)

    assert cells["Check-in"].value == datetime.fromisoformat(f"{MONDAY} 09:10")
    assert cells["Check-out"].value == datetime.fromisoformat(f"{TUESDAY} 00:30")
    assert (cells["Minutes late"].value, cells["In distance (m)"].value) == (10, 50)


async def test_daily_sheet_names_the_flags(attendance_admin, attendee):
    await attendee.check_out(f"{MONDAY} 18:05", isLocationMocked=True)

    cells = find_daily_cells(await download_workbook(attendance_admin), "He Tao", MONDAY)

    assert cells["Flags"].value == "No check-in, Mocked location"


async def test_approved_leave_is_not_absence(attendance_admin, attendee, create_leave):
    await create_leave(attendee.user, MONDAY, MONDAY)

    workbook = await download_workbook(attendance_admin)

    assert find_daily_cells(workbook, "He Tao", MONDAY)["Status"].value == "On leave"
    assert find_daily_cells(workbook, "He Tao", TUESDAY)["Status"].value == "Absent"


async def test_remark_that_looks_like_a_formula_stays_text(attendance_admin, attendee):
    await attendee.check_in(f"{MONDAY} 08:55", remark="=1+1", **build_position(2000))

    cells = find_daily_cells(await download_workbook(attendance_admin), "He Tao", MONDAY)

    assert (cells["Check-in remark"].value, cells["Check-in remark"].data_type) == ("=1+1", "s")


async def test_workbook_is_in_the_admins_language(create_attendance_client):
    admin = await create_attendance_client(role="admin", locale="zh")

    workbook = await download_workbook(admin)

    assert workbook.sheetnames == ["月度汇总", "每日明细"]
    assert workbook["每日明细"]["A1"].value == "姓名"


async def test_export_covers_every_page_of_users(attendance_admin, create_user):
    for _ in range(DEFAULT_PAGE_SIZE):
        await create_user()

    workbook = await download_workbook(attendance_admin, month="2027-02")

    user_count = DEFAULT_PAGE_SIZE + 1
    assert [sheet.max_row - 1 for sheet in workbook] == [user_count, user_count * 28]


async def test_export_omits_users_of_another_company(attendance_admin, create_company, create_user):
    await create_user(company=await create_company())

    workbook = await download_workbook(attendance_admin)

    assert [row[0] for row in workbook["Summary"].values] == ["Name", "Admin"]
