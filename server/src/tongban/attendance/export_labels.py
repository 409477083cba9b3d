"""The text of the attendance workbook, keyed by column name or enum value."""

from tongban.attendance.enums import DayStatus, RecordFlag
from tongban.locales import Label, Locale

LABELS: dict[str, Label] = {
    "file_name": Label("Attendance", "考勤报表"),
    "summary_sheet": Label("Summary", "月度汇总"),
    "daily_sheet": Label("Daily", "每日明细"),
    "list_separator": Label(", ", "、"),
    "name": Label("Name", "姓名"),
    "email": Label("E-mail", "邮箱"),
    "department_name": Label("Department", "部门"),
    "workday_count": Label("Workdays", "应出勤天数"),
    "attended_day_count": Label("Days attended", "出勤天数"),
    "normal_day_count": Label("Normal days", "正常天数"),
    "late_count": Label("Times late", "迟到次数"),
    "late_minutes": Label("Minutes late", "迟到分钟"),
    "early_count": Label("Times left early", "早退次数"),
    "early_minutes": Label("Minutes early", "早退分钟"),
    "outside_day_count": Label("Days outside", "外勤天数"),
    "missing_record_day_count": Label("Incomplete days", "缺卡天数"),
    "absent_day_count": Label("Days absent", "旷工天数"),
    "leave_day_count": Label("Days on leave", "请假天数"),
    "attended_rest_day_count": Label("Rest days worked", "休息日出勤天数"),
    "date": Label("Date", "日期"),
    "status": Label("Status", "考勤结果"),
    "check_in_at": Label("Check-in", "上班打卡"),
    "check_in_distance": Label("In distance (m)", "上班距离（米）"),
    "check_in_remark": Label("Check-in remark", "上班备注"),
    "check_out_at": Label("Check-out", "下班打卡"),
    "check_out_distance": Label("Out distance (m)", "下班距离（米）"),
    "check_out_remark": Label("Check-out remark", "下班备注"),
    "flags": Label("Flags", "提示"),
    DayStatus.REST_DAY: Label("Rest day", "休息"),
    DayStatus.LEAVE: Label("On leave", "请假"),
    DayStatus.ABSENT: Label("Absent", "旷工"),
    DayStatus.NOT_CHECKED_IN: Label("Not in", "未打卡"),
    DayStatus.MISSING_RECORD: Label("Missing record", "缺卡"),
    DayStatus.OUTSIDE: Label("Outside", "外勤"),
    DayStatus.LATE: Label("Late", "迟到"),
    DayStatus.EARLY: Label("Left early", "早退"),
    DayStatus.NORMAL: Label("Normal", "正常"),
    RecordFlag.DELAYED_UPLOAD: Label("Delayed upload", "延迟上传"),
    RecordFlag.MOCKED_LOCATION: Label("Mocked location", "模拟定位"),
    RecordFlag.MISSING_CHECK_IN: Label("No check-in", "上班缺卡"),
}


def get_label(key: str, locale: Locale) -> str:
    return LABELS[key].get_text(locale)
