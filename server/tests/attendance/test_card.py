from tests.attendance.sample_data import MONDAY, THURSDAY, TUESDAY, WEDNESDAY


async def get_card(client):
    return (await client.get_json("/workbench"))["attendance"]


async def test_card_has_no_rule_in_a_new_company(create_attendance_client):
    card = await get_card(await create_attendance_client())

    assert card == {"rule": None, "records": [], "restDates": [], "leaveDates": []}


async def test_card_contains_the_rule(attendee):
    card = await get_card(attendee)

    assert card["rule"] == await attendee.get_json("/attendance/rule")


async def test_card_contains_own_records_of_yesterday_and_today(attendance_admin, attendee):
    await attendance_admin.check_in(f"{WEDNESDAY} 08:50")
    for day in (MONDAY, TUESDAY, WEDNESDAY):
        await attendee.check_in(f"{day} 08:55")

    card = await get_card(attendee)

    assert [record["date"] for record in card["records"]] == [TUESDAY, WEDNESDAY]


async def test_card_lists_the_rest_days_of_the_next_two_weeks(attendance_admin, attendee):
    await attendance_admin.set_calendar_day(THURSDAY, is_workday=False)
    await attendance_admin.set_calendar_day("2027-03-13", is_workday=True)

    card = await get_card(attendee)

    assert card["restDates"] == [THURSDAY, "2027-03-14", "2027-03-20", "2027-03-21"]


async def test_card_lists_own_leave_dates(attendance_admin, attendee, create_leave):
    await create_leave(attendee.user, WEDNESDAY, THURSDAY)
    await create_leave(attendee.user, "2027-03-15", "2027-03-15")
    await create_leave(attendance_admin.user, TUESDAY, TUESDAY)

    card = await get_card(attendee)

    assert card["leaveDates"] == [WEDNESDAY, THURSDAY, "2027-03-15"]
