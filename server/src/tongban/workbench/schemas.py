from datetime import date

from tongban.attendance.schemas import AttendanceCard
from tongban.projects.schemas import ProjectSummary
from tongban.schemas import ResponseModel
from tongban.tasks.schemas import TaskSummary


class CompanySetup(ResponseModel):
    has_staff: bool
    has_attendance_rule: bool
    has_template: bool
    has_project: bool


class Workbench(ResponseModel):
    """`setup` is null unless the user is an admin and a step of it is incomplete."""

    today: date
    attendance: AttendanceCard
    pending_approval_count: int
    overdue_task_count: int
    unread_notification_count: int
    tasks_due_today: list[TaskSummary]
    has_more_tasks_due_today: bool
    recent_projects: list[ProjectSummary]
    setup: CompanySetup | None
