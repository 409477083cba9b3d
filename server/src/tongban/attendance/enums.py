from enum import StrEnum


class RecordKind(StrEnum):
    IN = "in"
    OUT = "out"


class RecordStatus(StrEnum):
    NORMAL = "normal"
    LATE = "late"
    EARLY = "early"
    OUTSIDE = "outside"


class RecordFlag(StrEnum):
    DELAYED_UPLOAD = "delayedUpload"
    MOCKED_LOCATION = "mockedLocation"
    MISSING_CHECK_IN = "missingCheckIn"


class DayStatus(StrEnum):
    REST_DAY = "restDay"
    LEAVE = "leave"
    ABSENT = "absent"
    NOT_CHECKED_IN = "notCheckedIn"
    MISSING_RECORD = "missingRecord"
    OUTSIDE = "outside"
    LATE = "late"
    EARLY = "early"
    NORMAL = "normal"


class CalendarDayType(StrEnum):
    WORKDAY = "workday"
    REST_DAY = "restDay"
    HOLIDAY = "holiday"
    MAKE_UP_WORKDAY = "makeUpWorkday"
