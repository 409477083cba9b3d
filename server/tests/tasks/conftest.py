"""A project with a manager and two members, and an employee outside it."""

import pytest


@pytest.fixture
async def other_member(create_user):
    return await create_user(name="He Tao")


@pytest.fixture
async def non_member(create_user):
    return await create_user(name="Liu Yang")


@pytest.fixture
async def project(create_project, manager, member, other_member):
    return await create_project(manager=manager, members=[member, other_member])


@pytest.fixture
async def task(create_task, project, manager, member):
    """A task of `project` that `manager` assigned to `member`."""
    return await create_task(project=project, creator=manager, assignee=member)


@pytest.fixture
def task_body(project, member):
    return {"title": "Order chairs", "projectId": str(project.id), "assigneeId": str(member.id)}
