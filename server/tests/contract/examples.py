"""One valid request for each operation. `$name` stands for the seeded id of that name."""

import json
import re
from string import Template

from tests.approvals.helpers import DEFAULT_FIELDS
from tests.attendance.sample_data import OFFICE, RULE_BODY

PATH_PARAMETER_PATTERN = re.compile(r"/(?P<collection>[\w-]+)/\{(?P<name>\w+)\}")

PATH_VALUES_BY_COLLECTION = {
    "calendar": "2027-03-12",
    "checklist-items": "$checklist_item",
    "departments": "$department",
    "invitations": "$invitee",
    "media": "$attached_key",
    "members": "$member",
    "notification-settings": "mentions",
    "notifications": "$notification",
    "projects": "$project",
    "requests": "$request",
    "tasks": "$task",
    "templates": "$unused_template",
    "users": "$assignee",
}

QUERIES = {
    "GET /attendance": {"userId": "$author"},
    "GET /attendance/reports/day": {"date": "2027-03-10"},
    "GET /attendance/workdays": {"startDate": "2027-03-01", "endDate": "2027-03-31"},
    "GET /search": {"query": "o"},
}

TASK_VALUES = {"assigneeId": "$assignee", "projectId": "$project", "dueDate": "2027-03-10"}

BODIES = {
    "POST /auth/password": {"email": "author@test.example", "password": "a wrong password"},
    "POST /auth/code/request": {"email": "author@test.example"},
    "POST /auth/code/verify": {"email": "author@test.example", "code": "$sign_in_code"},
    "PATCH /me": {"name": "Chen Jie"},
    "POST /companies": {"name": "New Co", "adminName": "Lin Mei", "timezone": "Asia/Shanghai"},
    "PATCH /notification-settings/{category}": {"isEmailEnabled": False},
    "POST /projects": {
        "name": "Office fit-out",
        "memberIds": ["$author", "$assignee", "$member", "$member_with_manager_role"],
        "dueDate": "2027-04-30",
    },
    "PATCH /projects/{project_id}": {"name": "Office move"},
    "POST /projects/{project_id}/duplicate": {"name": "Second office"},
    "POST /projects/{project_id}/members": {"userIds": ["$colleague"]},
    "POST /tasks": {"title": "Order chairs", **TASK_VALUES},
    "POST /tasks/bulk-create": {"tasks": [{"title": "Order desks"}], **TASK_VALUES},
    "POST /tasks/bulk-update": {"tasks": [{"id": "$task", "status": "done"}]},
    "POST /tasks/bulk-delete": {"taskIds": ["$task"]},
    "PATCH /tasks/{task_id}": {"title": "Order 40 chairs", "status": "doing"},
    "POST /tasks/{task_id}/attachments": {"key": "$own_key"},
    "POST /tasks/{task_id}/checklist-items": {"text": "Get a quote"},
    "PATCH /tasks/{task_id}/checklist-items/{item_id}": {"isDone": True},
    "POST /tasks/{parent_id}/comments": {"text": "Any news?", "mentionedUserIds": ["$assignee"]},
    "POST /templates": {
        "name": "Expense claim",
        "fields": DEFAULT_FIELDS,
        "steps": [
            {"order": 1, "approverId": "$manager"},
            {"order": 2, "approverId": "$next_approver"},
        ],
        "ccIds": ["$cc_user"],
    },
    "PATCH /templates/{template_id}": {"active": False},
    "POST /requests": {
        "templateId": "$template",
        "values": {
            "reason": "Conference",
            "amount": "1280.50",
            "dates": {"start": "2027-03-11", "end": "2027-03-12"},
        },
    },
    "POST /requests/{request_id}/actions": {"action": "$action", "step": 1},
    "POST /requests/{request_id}/reassign": {"step": 1, "approverId": "$caller"},
    "POST /requests/{parent_id}/comments": {"text": "The receipt follows."},
    "POST /attendance": {"kind": "out", "accuracyM": 10, "photoKey": "$own_key", **OFFICE},
    "PUT /attendance/rule": RULE_BODY,
    "PUT /attendance/calendar/{date}": {"isWorkday": False},
    "PATCH /users/{user_id}": {"active": False, "transferToId": "$colleague"},
    "POST /invitations/preview": {"text": "sun.yi@test.example, author@test.example"},
    "POST /invitations": {"emails": ["sun.yi@test.example"]},
    "POST /departments": {"name": "Finance"},
    "PATCH /departments/{department_id}": {"name": "Operations"},
}


def substitute_ids(json_value, ids):
    return json.loads(Template(json.dumps(json_value)).substitute(ids))


def build_path_parameters(path, ids):
    comment_id = "$task_comment" if path.startswith("/tasks") else "$request_comment"
    values = PATH_VALUES_BY_COLLECTION | {"comments": comment_id}
    matches = PATH_PARAMETER_PATTERN.finditer(path)
    return substitute_ids({match["name"]: values[match["collection"]] for match in matches}, ids)


def build_query(operation_label, ids):
    return substitute_ids(QUERIES.get(operation_label, {}), ids)


def build_body(operation_label, ids):
    return substitute_ids(BODIES.get(operation_label, {}), ids)


async def send_example(client, operation_label, ids, **body_overrides):
    """Send the example of `operation_label`, such as "GET /tasks/{task_id}"."""
    method, path = operation_label.split()
    return await client.request(
        method,
        path.format(**build_path_parameters(path, ids)),
        params=build_query(operation_label, ids),
        json=(build_body(operation_label, ids) | body_overrides) or None,
    )
