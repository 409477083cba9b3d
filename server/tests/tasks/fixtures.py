import pytest

from tongban.tasks.models import Task, TaskPriority, TaskStatus


@pytest.fixture
def create_task(save_records, clock):
    """Create a task. `creator` defaults to `assignee`; `columns` override any column of `Task`."""

    async def create_task(
        *, assignee, creator=None, project=None, status="todo", priority="normal", **columns
    ):
        now = clock.get_current_time()
        creator = creator or assignee
        default_columns = {
            "title": "Confirm the cabling plan",
            "company_id": assignee.company_id,
            "project_id": project.id if project else None,
            "assigner_id": creator.id,
            "created_at": now,
            "updated_at": now,
            "completed_at": now if status == TaskStatus.DONE else None,
        }
        task = Task(
            assignee_id=assignee.id,
            creator_id=creator.id,
            status=TaskStatus(status),
            priority=TaskPriority(priority),
            **(default_columns | columns),
        )
        await save_records(task)
        return task

    return create_task
