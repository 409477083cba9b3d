"""The text of the attendance workbook, keyed by column name or enum value."""

from tongban.attendance.enums import DayStatus, RecordFlag
from tongban.locales import Locale

# key: (English, Chinese)
LABELS: dict[str, tuple[str, str]] = {
    "file_name": ("Attendance", "考勤报表"),
    "summary_sheet": ("Summary", "月度汇总"),
    "daily_sheet": ("Daily", "每日明细"),
    "list_separator": (", ", "、"),
    "name": ("Name", "姓名"),
    "email": ("E-mail", "邮箱"),
    "department_name": ("Department", "部门"),
    "workday_count": ("Workdays", "应出勤天数"),
    "attended_day_count": ("Days attended", "出勤天数"),
    "normal_day_count": ("Normal days", "正常天数"),
    "late_count": ("Times late", "迟到次数"),
    "late_minutes": ("Minutes late", "迟到分钟"),
    "early_count": ("Times left early", "早退次数"),
    "early_minutes": ("Minutes early", "早退分钟"),
    "outside_day_count": ("Days outside", "外勤天数"),
    "missing_record_day_count": ("Incomplete days", "缺卡天数"),
    "absent_day_count": ("Days absent", "旷工天数"),
    "leave_day_count": ("Days on leave", "请假天数"),
    "attended_rest_day_count": ("Rest days worked", "休息日出勤天数"),
    "date": ("Date", "日期"),
    "status": ("Status", "考勤结果"),
    "check_in_at": ("Check-in", "上班打卡"),
    "check_in_distance": ("In distance (m)", "上班距离（米）"),
    "check_in_remark": ("Check-in remark", "上班备注"),
    "check_out_at": ("Check-out", "下班打卡"),
    "check_out_distance": ("Out distance (m)", "下班距离（米）"),
    "check_out_remark": ("Check-out remark", "下班备注"),
    "flags": ("Flags", "提示"),
    DayStatus.REST_DAY: ("Rest day", "休息"),
    DayStatus.LEAVE: ("On leave", "请假"),
    DayStatus.ABSENT: ("Absent", "旷工"),
    DayStatus.NOT_CHECKED_IN: ("Not in", "未打卡"),
    DayStatus.MISSING_RECORD: ("Missing record", "缺卡"),
    DayStatus.OUTSIDE: ("Outside", "外勤"),
    DayStatus.LATE: ("Late", "迟到"),
    DayStatus.EARLY: ("Left early", "早退"),
    DayStatus.NORMAL: ("Normal", "正常"),
    RecordFlag.DELAYED_UPLOAD: ("Delayed upload", "延迟上传"),
    RecordFlag.MOCKED_LOCATION: ("Mocked location", "模拟定位"),
    RecordFlag.MISSING_CHECK_IN: ("No check-in", "上班缺卡"),
}


def get_label(key: str, locale: Locale) -> str:
    english_text, chinese_text = LABELS[key]
    return chinese_text if locale == Locale.ZH else english_text
