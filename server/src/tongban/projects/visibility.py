"""Who can see a project: its members and the company's admins."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    and_,
    select,
)

from tongban.accounts.actor import AnyActor
from tongban.conditions import match_any_row
from tongban.projects.models import Project, ProjectMember


def build_project_membership(
    user: AnyActor, project_id_column: SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    project_ids = select(ProjectMember.project_id).where(ProjectMember.user_id == user.id)
    return match_any_row(project_id_column, project_ids)


def build_project_visibility(user: AnyActor) -> ColumnElement[bool]:
    is_in_company = Project.company_id == user.company_id
    if user.is_admin:
        return is_in_company
    return and_(is_in_company, build_project_membership(user, Project.id))
