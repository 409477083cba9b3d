"""One interface to the two kinds of record that take comments."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from tongban.accounts.actor import Actor
from tongban.approvals.access import (
    check_request_is_pending,
    get_request_viewer_ids,
    get_visible_request,
)
from tongban.approvals.models import ApprovalRequest
from tongban.comments.models import Comment, ParentType
from tongban.projects.models import Project, ProjectStatus
from tongban.tasks.access import get_task_viewer_ids, get_visible_task, lock_task
from tongban.tasks.models import Task, TaskAction


@dataclass(frozen=True)
class CommentParent:
    record: Task | ApprovalRequest

    @property
    def id(self) -> UUID:
        return self.record.id

    @property
    def title(self) -> str:
        return self.record.title

    @property
    def type(self) -> ParentType:
        return ParentType.TASK if isinstance(self.record, Task) else ParentType.REQUEST

    @property
    def responsible_user_ids(self) -> set[UUID]:
        record = self.record
        if isinstance(record, Task):
            return {record.assignee_id, record.assigner_id, record.creator_id}
        return {user_id for user_id in (record.submitter_id, record.current_approver_id) if user_id}

    def get_comment_column(self) -> InstrumentedAttribute[UUID | None]:
        return Comment.task_id if isinstance(self.record, Task) else Comment.request_id

    def build_comment_condition(self) -> ColumnElement[bool]:
        return self.get_comment_column() == self.id

    async def get_viewer_ids(self, db_session: AsyncSession) -> set[UUID]:
        if isinstance(self.record, Task):
            return await get_task_viewer_ids(db_session, self.record)
        return await get_request_viewer_ids(db_session, self.record)

    async def is_read_only(self, db_session: AsyncSession) -> bool:
        if isinstance(self.record, ApprovalRequest):
            return not self.record.is_pending
        statement = select(Project.status).where(Project.id == self.record.project_id)
        return await db_session.scalar(statement) == ProjectStatus.ARCHIVED


async def get_visible_parent(
    db_session: AsyncSession, user: Actor, parent_type: ParentType, parent_id: UUID
) -> CommentParent:
    if parent_type == ParentType.TASK:
        return CommentParent(await get_visible_task(db_session, user, parent_id))
    return CommentParent(await get_visible_request(db_session, user, parent_id))


async def lock_writable_parent(
    db_session: AsyncSession, user: Actor, parent_type: ParentType, parent_id: UUID
) -> CommentParent:
    """Raise 409 for a task in an archived project, and for a finished request."""
    if parent_type == ParentType.TASK:
        return CommentParent(await lock_task(db_session, user, parent_id, TaskAction.COMMENT))
    request = await get_visible_request(db_session, user, parent_id, for_update=True)
    check_request_is_pending(request)
    return CommentParent(request)
