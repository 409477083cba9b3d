import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from tests.attendance.sample_data import MONDAY, build_device_times
from tests.support.responses import get_error
from tongban.attendance.models import AttendanceRecord


async def list_record_times(attendee):
    return [record["at"][11:16] for record in await attendee.list_records()]


async def post_concurrently(attendee, bodies):
    responses = await asyncio.gather(
        *(attendee.client.post("/attendance", json=body) for body in bodies)
    )
    return sorted(response.status_code for response in responses)


async def test_later_check_in_gets_409(attendee):
    await attendee.check_in(f"{MONDAY} 08:55")

    response = await attendee.check_in(f"{MONDAY} 09:10")

    assert get_error(response) == (409, "already_checked_in")
    assert await list_record_times(attendee) == ["08:55"]


async def test_earlier_check_in_that_arrives_second_is_kept(attendee):
    await attendee.check_in(f"{MONDAY} 09:10")
    device_times = build_device_times(f"{MONDAY} 08:55", f"{MONDAY} 10:30")

    await attendee.check_in(f"{MONDAY} 10:30", **device_times)

    assert await list_record_times(attendee) == ["08:55"]


async def test_later_check_out_replaces_the_earlier_one(attendee):
    await attendee.check_out(f"{MONDAY} 17:00")

    await attendee.check_out(f"{MONDAY} 18:30")

    assert await list_record_times(attendee) == ["18:30"]


async def test_photo_of_a_replaced_check_out_is_not_served(attendee):
    photo_key = (await attendee.check_out(f"{MONDAY} 17:00")).json()["photoKey"]

    await attendee.check_out(f"{MONDAY} 18:30")

    assert (await attendee.client.get(f"/media/{photo_key}")).status_code == 404


async def test_earlier_check_out_that_arrives_second_returns_the_kept_record(attendee):
    kept_record = (await attendee.check_out(f"{MONDAY} 18:30")).json()
    device_times = build_device_times(f"{MONDAY} 17:00", f"{MONDAY} 19:00")

    response = await attendee.check_out(f"{MONDAY} 19:00", **device_times)

    assert response.json() == kept_record
    assert await attendee.list_records() == [kept_record]


async def test_repeated_id_returns_the_stored_record(attendee):
    record = (await attendee.check_in(f"{MONDAY} 08:55", id=str(uuid4()))).json()

    response = await attendee.check_in(f"{MONDAY} 09:30", id=record["id"])

    assert response.json() == record


async def test_concurrent_check_ins_leave_one_record(attendee):
    bodies = [await attendee.build_record_body("in") for _ in range(4)]

    status_codes = await post_concurrently(attendee, bodies)

    assert status_codes == [201, 409, 409, 409]
    assert len(await attendee.list_records()) == 1


async def test_concurrent_repeats_of_one_id_all_succeed(attendee):
    body = await attendee.build_record_body("in", id=str(uuid4()))

    status_codes = await post_concurrently(attendee, [body] * 3)

    assert status_codes == [201, 201, 201]
    assert len(await attendee.list_records()) == 1


async def test_constraint_rejects_two_check_ins_on_one_date(attendee, db_session):
    await attendee.attend_day(MONDAY)

    with pytest.raises(IntegrityError, match="uq_attendance_records_user_id_date_kind"):
        await db_session.execute(update(AttendanceRecord).values(kind="in"))
