from datetime import datetime
from functools import cache

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor, ActorPlaceholder
from tongban.accounts.models import User
from tongban.approvals.lists import PENDING_COUNT_STATEMENT
from tongban.approvals.models import ApprovalTemplate
from tongban.attendance.card import get_attendance_card
from tongban.attendance.schemas import AttendanceCard
from tongban.notifications.inbox import select_unread_count
from tongban.pagination import AnySelect, PageRequest, RowValues, fetch_rows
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
    (totals,) = await fetch_rows(
        db_session, _select_totals(user.placeholder), user.build_parameters(today=today)
    )
    return Workbench(
        today=today,
        attendance=attendance,
        pending_approval_count=totals["pending_approval_count"],
        overdue_task_count=totals["overdue_task_count"],
        unread_notification_count=totals["unread_notification_count"],
        tasks_due_today=tasks.items,
        has_more_tasks_due_today=tasks.next_offset is not None,
        recent_projects=projects.items,
        setup=_get_incomplete_setup(totals, attendance) if user.is_admin else None,
    )


@cache
def _select_totals(user: ActorPlaceholder) -> AnySelect:
    """Select the three counts and, for an admin, the completed steps of the company's setup."""
    statement: AnySelect = select(
        PENDING_COUNT_STATEMENT.label("pending_approval_count"),
        select_overdue_count(user).label("overdue_task_count"),
        select_unread_count(user).label("unread_notification_count"),
    )
    if not user.is_admin:
        return statement
    is_colleague = (User.company_id == user.company_id) & (User.id != user.id) & User.active
    return statement.add_columns(
        exists().where(is_colleague).label("has_staff"),
        exists().where(ApprovalTemplate.company_id == user.company_id).label("has_template"),
        exists().where(Project.company_id == user.company_id).label("has_project"),
    )


def _get_incomplete_setup(totals: RowValues, attendance: AttendanceCard) -> CompanySetup | None:
    setup = CompanySetup.model_validate(
        totals | {"has_attendance_rule": attendance.rule is not None}
    )
    return None if all(setup.model_dump().values()) else setup
