from contextlib import contextmanager

from tests.attendance.sample_data import RULE_BODY, build_position, parse_local_time
from tests.support.responses import get_json
from tests.support.uploads import upload_photo


class AttendanceClient:
    """Calls the attendance routes as `user`. Each `local_time` is a time in Asia/Shanghai."""

    def __init__(self, user, client, clock):
        self.user = user
        self.client = client
        self.clock = clock

    async def save_rule(self, local_time, **fields):
        with self._override_time(local_time):
            return await self.client.put("/attendance/rule", json=RULE_BODY | fields)

    async def set_calendar_day(self, day, *, is_workday):
        body = {"isWorkday": is_workday}
        return await self.client.put(f"/attendance/calendar/{day}", json=body)

    async def build_record_body(self, kind, **fields):
        photo_key = await upload_photo(self.client, width=48, height=64)
        return {
            "kind": kind,
            "accuracyM": 10,
            "photoKey": photo_key,
            **build_position(50),
            **fields,
        }

    async def post_record(self, kind, local_time, **fields):
        with self._override_time(local_time):
            body = await self.build_record_body(kind, **fields)
            return await self.client.post("/attendance", json=body)

    async def check_in(self, local_time, **fields):
        return await self.post_record("in", local_time, **fields)

    async def check_out(self, local_time, **fields):
        return await self.post_record("out", local_time, **fields)

    async def attend_day(self, day, check_in_time="08:55", check_out_time="18:05", **fields):
        (await self.check_in(f"{day} {check_in_time}", **fields)).raise_for_status()
        (await self.check_out(f"{day} {check_out_time}")).raise_for_status()

    async def get_json(self, path, **params):
        return await get_json(self.client, path, **params)

    async def list_records(self):
        return (await self.get_json("/attendance"))["items"]

    async def get_totals(self):
        return (await self.get_json("/attendance"))["totals"]

    async def get_day_status(self, day, **params):
        month = await self.get_json("/attendance", month=day[:7], **params)
        return next(entry["status"] for entry in month["days"] if entry["date"] == day)

    @contextmanager
    def _override_time(self, local_time):
        previous_time = self.clock.get_current_time()
        self.clock.set_time(parse_local_time(local_time))
        try:
            yield
        finally:
            self.clock.set_time(previous_time)
