"""Who can be assigned a task: an active colleague who, inside a project, is a member of it."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor, ActorPlaceholder
from tongban.accounts.models import User
from tongban.conditions import match_any_id
from tongban.errors import InvalidInputError
from tongban.projects.models import Project, ProjectMember
from tongban.tasks.models import Task


def _build_eligibility_condition(
    project_id: SQLColumnExpression[UUID | None],
) -> ColumnElement[bool]:
    """Return the condition on `User`, for a `project_id` that can be NULL."""
    is_member = (
        select(ProjectMember.user_id)
        .where(ProjectMember.project_id == project_id, ProjectMember.user_id == User.id)
        .correlate_except(ProjectMember)
        .exists()
    )
    return and_(User.active, or_(project_id.is_(None), is_member))


def select_assignee_eligibility(project_id: SQLColumnExpression[UUID | None]) -> ScalarSelect[bool]:
    """Select whether the assignee of the enclosing statement's task is eligible in `project_id`."""
    return (
        select(_build_eligibility_condition(project_id))
        .where(User.id == Task.assignee_id)
        .correlate(Task)
        .scalar_subquery()
    )


ELIGIBLE_IDS_STATEMENT = select(User.id).where(
    match_any_id(User.id, "user_ids"),
    User.company_id == ActorPlaceholder.company_id,
    _build_eligibility_condition(bindparam("project_id", type_=Uuid)),
)


@dataclass(frozen=True, slots=True)
class EligibleAssignees:
    project_id: UUID | None
    user_ids: set[UUID]
    fallback_ids: list[UUID]

    def check_assignee(self, assignee_id: UUID) -> None:
        if assignee_id not in self.user_ids:
            raise self._build_error(assignee_id)

    def resolve_assignee(self, assignee_id: UUID) -> UUID:
        """Return the first eligible of `assignee_id`, the project's manager and the acting user."""
        for user_id in (assignee_id, *self.fallback_ids):
            if user_id in self.user_ids:
                return user_id
        raise self._build_error(assignee_id)

    def _build_error(self, assignee_id: UUID) -> InvalidInputError:
        scope = f"project_id={self.project_id}" if self.project_id else "the company"
        return InvalidInputError(
            "assignee_not_eligible",
            f"assignee_id={assignee_id} is not an active member of {scope}",
            field="assigneeId",
        )


async def get_eligible_assignees(
    db_session: AsyncSession, user: Actor, project: Project | None, candidate_ids: Collection[UUID]
) -> EligibleAssignees:
    """Return the eligibility of `candidate_ids` in `project`, or outside any project."""
    project_id = project.id if project else None
    fallback_ids = [project.manager_id, user.id] if project else [user.id]
    parameters = user.build_parameters(
        user_ids=list({*candidate_ids, *fallback_ids}), project_id=project_id
    )
    user_ids = set(await db_session.scalars(ELIGIBLE_IDS_STATEMENT, parameters))
    return EligibleAssignees(project_id, user_ids, fallback_ids)
