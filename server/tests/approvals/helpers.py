from dataclasses import dataclass

from httpx import AsyncClient

from tests.support.responses import get_json
from tongban.accounts.models import User

REASON_FIELD = {"key": "reason", "label": "Reason", "type": "text", "required": True}
AMOUNT_FIELD = {"key": "amount", "label": "Amount", "type": "number", "required": False}
DATES_FIELD = {"key": "dates", "label": "Dates", "type": "dateRange", "required": False}
FILES_FIELD = {"key": "files", "label": "Receipts", "type": "attachment", "required": False}
REQUIRED_DATES_FIELD = DATES_FIELD | {"required": True}
DEFAULT_FIELDS = [REASON_FIELD, AMOUNT_FIELD, DATES_FIELD, FILES_FIELD]
DEFAULT_VALUES = {"reason": "Client visit"}


def build_steps(approvers):
    return [
        {"order": order, "approverId": approver.id}
        for order, approver in enumerate(approvers, start=1)
    ]


def build_template_body(approvers, **overrides):
    body = {"name": "Expense claim", "fields": DEFAULT_FIELDS, "steps": build_steps(approvers)}
    return body | overrides


def get_read_times(request):
    return {status["userId"]: status["firstReadAt"] for status in request["readStatuses"]}


@dataclass(frozen=True)
class SignedInUser:
    """A user with a client. `template` and `request` arguments are response bodies."""

    user: User
    client: AsyncClient

    @property
    def id(self):
        return str(self.user.id)

    async def update_template(self, template, **changes):
        return await self.client.patch(f"/templates/{template['id']}", json=changes)

    async def submit_request(self, template, values=None, **body):
        values = DEFAULT_VALUES if values is None else values
        body |= {"templateId": template["id"], "values": values}
        return await self.client.post("/requests", json=body)

    async def send_action(self, request, action, step, **body):
        body |= {"action": action, "step": step}
        return await self.client.post(f"/requests/{request['id']}/actions", json=body)

    async def mark_read(self, request):
        return await self.client.post(f"/requests/{request['id']}/read")

    async def remind_approver(self, request):
        return await self.client.post(f"/requests/{request['id']}/remind")

    async def reassign_step(self, request, step, approver):
        body = {"step": step, "approverId": approver.id}
        return await self.client.post(f"/requests/{request['id']}/reassign", json=body)

    async def get_json(self, path, **params):
        return await get_json(self.client, path, **params)

    async def get_request(self, request):
        return await self.get_json(f"/requests/{request['id']}")

    async def list_requests(self, segment, **params):
        return (await self.get_json("/requests", segment=segment, **params))["items"]

    async def list_request_ids(self, segment, **params):
        return [item["id"] for item in await self.list_requests(segment, **params)]

    async def list_notification_kinds(self):
        return sorted(item["kind"] for item in (await self.get_json("/notifications"))["items"])


@dataclass(frozen=True)
class ApprovalTeam:
    admin: SignedInUser
    submitter: SignedInUser
    first_approver: SignedInUser
    second_approver: SignedInUser
    cc_user: SignedInUser
    # Takes no part in the default request.
    colleague: SignedInUser
