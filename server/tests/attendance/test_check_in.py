import pytest

from tests.attendance.sample_data import MONDAY, OUTSIDE_FIELDS, TUESDAY, build_position
from tests.support.responses import get_error, get_error_fields
from tests.support.uploads import encode_image, upload_file, upload_photo


async def test_check_in_at_0910_from_50_m_is_late(attendee):
    response = await attendee.check_in(f"{MONDAY} 09:10")

    record = response.json()
    assert response.status_code == 201
    assert (record["status"], record["lateMinutes"]) == ("late", 10)
    assert (record["distanceM"], record["outside"]) == (50, False)
    assert (record["date"], record["at"]) == (MONDAY, f"{MONDAY}T09:10:00+08:00")


async def test_history_serves_the_photo_after_the_upload_lifetime(attendee):
    await attendee.check_in("2027-03-01 09:10")

    [record] = await attendee.list_records()

    response = await attendee.client.get(f"/media/{record['photoKey']}")
    assert response.headers["content-type"] == "image/jpeg"


@pytest.mark.parametrize(
    ("kind", "time_of_day", "expected_status"),
    [
        ("in", "09:00:59", "normal"),
        ("in", "09:01:00", "late"),
        ("out", "17:59:59", "early"),
        ("out", "18:00:00", "normal"),
    ],
)
async def test_times_compare_by_the_minute(attendee, kind, time_of_day, expected_status):
    response = await attendee.post_record(kind, f"{MONDAY} {time_of_day}")

    assert response.json()["status"] == expected_status


async def test_date_is_in_the_company_timezone(attendee):
    response = await attendee.check_in(f"{MONDAY} 07:00")

    assert response.json()["date"] == MONDAY


async def test_check_out_at_0030_completes_the_previous_day(attendee):
    await attendee.check_in(f"{MONDAY} 08:55")

    response = await attendee.check_out(f"{TUESDAY} 00:30")

    assert (response.json()["date"], response.json()["status"]) == (MONDAY, "normal")
    assert await attendee.get_day_status(MONDAY) == "normal"


async def test_overnight_shift_is_one_day(attendance_admin, attendee):
    await attendance_admin.save_rule("2027-03-01 12:00", workStart="22:00", workEnd="06:00")

    await attendee.check_in(f"{MONDAY} 21:55")
    await attendee.check_out(f"{TUESDAY} 06:05")

    assert await attendee.get_day_status(MONDAY) == "normal"


async def test_client_cannot_set_computed_fields(attendee):
    response = await attendee.check_in(f"{MONDAY} 09:10", status="normal", date=TUESDAY)

    assert (response.json()["status"], response.json()["date"]) == ("late", MONDAY)


@pytest.mark.parametrize("remark", [None, "", " \u3000\n"])
async def test_outside_check_in_requires_a_remark(attendee, remark):
    response = await attendee.check_in(f"{MONDAY} 08:55", remark=remark, **build_position(2000))

    assert get_error(response) == (422, "remark_required")
    assert await attendee.list_records() == []


async def test_outside_overrides_late_and_keeps_the_late_minutes(attendee):
    response = await attendee.check_in(f"{MONDAY} 09:10", **OUTSIDE_FIELDS)

    record = response.json()
    assert (record["status"], record["outside"], record["lateMinutes"]) == ("outside", True, 10)


async def test_check_out_without_check_in_is_flagged(attendee):
    response = await attendee.check_out(f"{MONDAY} 18:05")

    assert response.json()["flags"] == ["missingCheckIn"]


async def test_mocked_location_is_stored_and_flagged(attendee):
    response = await attendee.check_in(f"{MONDAY} 08:55", isLocationMocked=True)

    assert response.json()["flags"] == ["mockedLocation"]


async def test_check_in_without_a_rule_gets_409(create_attendance_client):
    employee = await create_attendance_client()

    response = await employee.check_in(f"{MONDAY} 08:55")

    assert get_error(response) == (409, "attendance_rule_missing")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lat", 90.1),
        ("lng", -180.1),
        ("accuracyM", -1),
        ("photoKey", None),
        ("photoKey", "0" * 32),
        ("remark", "x" * 2001),
    ],
)
async def test_invalid_field_gets_422_and_stores_nothing(attendee, field, value):
    response = await attendee.check_in(f"{MONDAY} 08:55", **{field: value})

    assert response.status_code == 422
    assert get_error_fields(response) == [field]
    assert await attendee.list_records() == []


async def test_photo_that_is_not_an_image_gets_422_and_stores_nothing(attendee):
    photo_key = await upload_file(attendee.client)

    response = await attendee.check_in(f"{MONDAY} 08:55", photoKey=photo_key)

    assert get_error(response) == (422, "invalid_photo")
    assert await attendee.list_records() == []


@pytest.mark.parametrize(("width", "expected_status_code"), [(1280, 201), (1281, 422)])
async def test_photo_is_limited_to_1280_px(attendee, width, expected_status_code):
    photo_key = await upload_photo(attendee.client, width=width, height=10)

    response = await attendee.check_in(f"{MONDAY} 08:55", photoKey=photo_key)

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(("size", "expected_status_code"), [(512_000, 201), (512_001, 422)])
async def test_photo_is_limited_to_512000_bytes(attendee, size, expected_status_code):
    content = encode_image().ljust(size, b"\0")
    photo_key = await upload_file(attendee.client, "photo.jpg", content, "image/jpeg")

    response = await attendee.check_in(f"{MONDAY} 08:55", photoKey=photo_key)

    assert response.status_code == expected_status_code


async def test_photo_cannot_be_attached_to_two_records(attendee):
    photo_key = (await attendee.check_in(f"{MONDAY} 08:55")).json()["photoKey"]

    response = await attendee.check_out(f"{MONDAY} 18:05", photoKey=photo_key)

    assert response.json()["code"] == "media_already_attached"
    assert len(await attendee.list_records()) == 1


async def test_check_in_is_published_to_its_user_and_admins_only(
    attendance_admin, attendee, create_user, get_published_tags
):
    colleague = await create_user()

    await attendee.check_in(f"{MONDAY} 08:55")

    assert await get_published_tags(attendee.user) == {"Attendance"}
    assert await get_published_tags(attendance_admin.user) == {"Attendance"}
    assert await get_published_tags(colleague) == set()
