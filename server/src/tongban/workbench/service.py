from datetime import date, datetime

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.models import User
from tongban.approvals.lists import select_pending_count
from tongban.approvals.models import ApprovalTemplate
from tongban.attendance.card import get_attendance_card
from tongban.attendance.schemas import AttendanceCard
from tongban.notifications.inbox import select_unread_count
from tongban.pagination import PageRequest, RowValues, fetch_rows
from tongban.projects.models import Project, ProjectStatus
from tongban.projects.queries import list_projects
from tongban.projects.schemas import ProjectFilters
from tongban.tasks.filters import DueFilter, TaskFilters, TaskSegment
from tongban.tasks.models import OPEN_STATUSES
from tongban.tasks.queries import list_tasks, select_overdue_count
from tongban.workbench.schemas import CompanySetup, Workbench

TASK_FILTERS = TaskFilters(segment=TaskSegment.MINE, due=DueFilter.TODAY, status=OPEN_STATUSES)
TASK_PAGE = PageRequest(limit=10)
PROJECT_FILTERS = ProjectFilters(status=ProjectStatus.ACTIVE)
PROJECT_PAGE = PageRequest(limit=3)


async def get_workbench(db_session: AsyncSession, user: Actor, now: datetime) -> Workbench:
    today = user.get_today(now)
    attendance = await get_attendance_card(db_session, user, now)
    tasks = await list_tasks(db_session, user, TASK_FILTERS, TASK_PAGE, today)
    projects = await list_projects(db_session, user, PROJECT_FILTERS, PROJECT_PAGE, today)
    return Workbench(
        today=today,
        attendance=attendance,
        **await _fetch_counts(db_session, user, today),
        tasks_due_today=tasks.items,
        has_more_tasks_due_today=tasks.next_offset is not None,
        recent_projects=projects.items,
        setup=await _get_incomplete_setup(db_session, user, attendance) if user.is_admin else None,
    )


async def _fetch_counts(db_session: AsyncSession, user: Actor, today: date) -> RowValues:
    statement = select(
        select_pending_count(user).label("pending_approval_count"),
        select_overdue_count(user, today).label("overdue_task_count"),
        select_unread_count(user).label("unread_notification_count"),
    )
    (counts,) = await fetch_rows(db_session, statement)
    return counts


async def _get_incomplete_setup(
    db_session: AsyncSession, user: Actor, attendance: AttendanceCard
) -> CompanySetup | None:
    is_colleague = (User.company_id == user.company_id) & (User.id != user.id) & User.active
    statement = select(
        exists().where(is_colleague).label("has_staff"),
        exists().where(ApprovalTemplate.company_id == user.company_id).label("has_template"),
        exists().where(Project.company_id == user.company_id).label("has_project"),
    )
    (steps,) = await fetch_rows(db_session, statement)
    steps["has_attendance_rule"] = attendance.rule is not None
    return None if all(steps.values()) else CompanySetup.model_validate(steps)
