"""Who can see a task: admins, and its project's members or else its creator and assignee."""

from sqlalchemy import ColumnElement, and_, or_

from tongban.accounts.actor import AnyActor
from tongban.projects.visibility import build_project_membership
from tongban.tasks.models import Task


def build_task_visibility(user: AnyActor) -> ColumnElement[bool]:
    is_in_company = Task.company_id == user.company_id
    return is_in_company if user.is_admin else and_(is_in_company, or_(*build_member_scopes(user)))


def build_member_scopes(user: AnyActor) -> list[ColumnElement[bool]]:
    """Return the two disjoint sets of tasks that a user other than an admin can see."""
    is_own_task = or_(Task.assignee_id == user.id, Task.creator_id == user.id)
    return [
        build_project_membership(user, Task.project_id),
        and_(Task.project_id.is_(None), is_own_task),
    ]
