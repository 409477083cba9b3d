"""The rule, positions and times that the attendance tests share."""

from datetime import datetime
from math import degrees
from zoneinfo import ZoneInfo

OFFICE = {"lat": 31.2304, "lng": 121.4737}
RULE_BODY = {
    "workStart": "09:00",
    "workEnd": "18:00",
    "radiusM": 300,
    "timezone": "Asia/Shanghai",
    **OFFICE,
}

MONDAY = "2027-03-08"
TUESDAY = "2027-03-09"
WEDNESDAY = "2027-03-10"
THURSDAY = "2027-03-11"
SATURDAY = "2027-03-06"


def parse_local_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo("Asia/Shanghai"))


def build_device_times(captured_time, sent_time):
    return {
        "capturedAt": parse_local_time(captured_time).isoformat(),
        "sentAt": parse_local_time(sent_time).isoformat(),
    }


def build_position(distance_m):
    """Return the position `distance_m` north of the office."""
    return {"lat": OFFICE["lat"] + degrees(distance_m / 6_371_000), "lng": OFFICE["lng"]}


OUTSIDE_FIELDS = {**build_position(2000), "remark": "Site visit"}
