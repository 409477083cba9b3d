from dataclasses import dataclass

import pytest
from httpx import AsyncClient

from tongban.accounts.models import User
from tongban.projects.models import Project
from tongban.tasks.models import Task


@dataclass(frozen=True)
class TaskThread:
    """The comments of a project task. `client` is signed in as `author`, a plain member."""

    manager: User
    assignee: User
    author: User
    other_member: User
    project: Project
    task: Task
    client: AsyncClient

    @property
    def path(self):
        return f"/tasks/{self.task.id}/comments"

    async def post_comment(self, text="The second quote is lower.", mentioned_users=(), **body):
        mentioned_ids = [str(user.id) for user in mentioned_users]
        body |= {"text": text, "mentionedUserIds": mentioned_ids}
        return await self.client.post(self.path, json=body)

    async def list_texts(self, **params):
        response = await self.client.get(self.path, params=params)
        return [comment["text"] for comment in response.json()["items"]]


@pytest.fixture
async def task_thread(create_user, create_project, create_task, create_client):
    manager = await create_user(name="Zhou Wen", role="manager")
    assignee = await create_user(name="Lin Mei")
    author = await create_user(name="Chen Jie")
    other_member = await create_user(name="王芳")
    project = await create_project(manager=manager, members=[assignee, author, other_member])
    task = await create_task(project=project, creator=manager, assignee=assignee)
    client = await create_client(author)
    return TaskThread(manager, assignee, author, other_member, project, task, client)
