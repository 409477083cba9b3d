"""A company with one record of each kind, and one user for each relation to those records."""

from dataclasses import dataclass, field
from uuid import uuid4

from httpx import AsyncClient

from tests.contract.examples import send_example
from tests.support.uploads import upload_photo

ROLES_BY_USER_NAME = {
    "admin": "admin",
    # Manages the project, and approves the current step of the request.
    "manager": "manager",
    # Has created the tasks, the request, the comments and the attendance record.
    "author": "employee",
    "assignee": "employee",
    "member": "employee",
    "member_with_manager_role": "manager",
    "next_approver": "employee",
    "cc_user": "employee",
    # These two have no relation to any record.
    "colleague": "employee",
    "colleague_with_manager_role": "manager",
}


@dataclass
class Scenario:
    clients: dict[str, AsyncClient]
    ids: dict[str, str]
    unattached_keys: dict[str, str] = field(default_factory=dict)

    def get_ids(self, user_name):
        """Return the values of the examples' placeholders for a request of `user_name`."""
        own_key = self.unattached_keys.get(user_name, uuid4().hex)
        return {"action": "approve", "caller": self.ids[user_name], "own_key": own_key, **self.ids}

    async def send_example(self, user_name, operation_label, **body_overrides):
        client, ids = self.clients[user_name], self.get_ids(user_name)
        return await send_example(client, operation_label, ids, **body_overrides)

    async def seed_records(self):
        await self._seed_project()
        await self._seed_approvals()
        await self.run_example("admin", "PUT /attendance/rule")
        await self.run_example(
            "author", "POST /attendance", kind="in", photoKey=await self._upload_photo("author")
        )
        for user_name in [*ROLES_BY_USER_NAME, "other_company_admin"]:
            self.unattached_keys[user_name] = await self._upload_photo(user_name)

    async def _seed_project(self):
        await self._seed_record("project", "manager", "POST /projects")
        self.ids["attached_key"] = await self._upload_photo("author")
        self.ids["checklist_item"] = str(uuid4())
        await self.seed_task(attachmentKeys=[self.ids["attached_key"]])
        notifications = await self.run_example("assignee", "GET /notifications")
        self.ids["notification"] = notifications["items"][0]["id"]

    async def seed_task(self, **body_overrides):
        """Create a task with a checklist item and a comment, and make it the examples' `$task`."""
        await self._seed_record("task", "author", "POST /tasks", **body_overrides)
        await self.run_example(
            "author", "POST /tasks/{task_id}/checklist-items", id=self.ids["checklist_item"]
        )
        await self._seed_record("task_comment", "author", "POST /tasks/{parent_id}/comments")

    async def _seed_approvals(self):
        await self._seed_record("template", "admin", "POST /templates")
        await self._seed_record("unused_template", "admin", "POST /templates")
        await self._seed_record("request", "author", "POST /requests")
        await self._seed_record("request_comment", "author", "POST /requests/{parent_id}/comments")

    async def _seed_record(self, record_name, user_name, operation_label, **body_overrides):
        record = await self.run_example(user_name, operation_label, **body_overrides)
        self.ids[record_name] = record["id"]

    async def run_example(self, user_name, operation_label, **body_overrides):
        response = await self.send_example(user_name, operation_label, **body_overrides)
        return response.raise_for_status().json()

    async def _upload_photo(self, user_name):
        return await upload_photo(self.clients[user_name], width=48, height=64)
