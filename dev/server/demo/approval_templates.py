from datetime import timedelta
from typing import Any
from uuid import UUID

from dev.server.demo.context import DemoContext
from tongban.approvals.template_schemas import TemplateCreate
from tongban.approvals.templates import create_template

TEMPLATE_AGE = timedelta(days=100)


def build_field(key: str, label: str, field_type: str) -> dict[str, Any]:
    return {"key": key, "label": label, "type": field_type, "required": field_type != "attachment"}


# Keyed by icon. `approvers` and `cc` hold user keys.
TEMPLATES = {
    "leave": {
        "name": "Leave",
        "fields": [
            build_field("dates", "Dates", "dateRange"),
            build_field("reason", "Reason", "text"),
            build_field("files", "Attachments", "attachment"),
        ],
        "approvers": ["zhou.wen", "lin.mei"],
        "cc": ["sun.yi", "he.tao"],
    },
    "expense": {
        "name": "Expense claim",
        "fields": [
            build_field("amount", "Amount", "number"),
            build_field("reason", "Purpose", "text"),
            build_field("files", "Receipts", "attachment"),
        ],
        "approvers": ["lin.mei", "chen.jie", "wang.fang"],
        "cc": [],
    },
    "purchase": {
        "name": "Purchase",
        "fields": [
            build_field("reason", "Items", "text"),
            build_field("amount", "Total cost", "number"),
            build_field("files", "Quotes", "attachment"),
        ],
        "approvers": ["lin.mei", "chen.jie"],
        "cc": ["zhang.wei"],
    },
    "trip": {
        "name": "Business trip",
        "fields": [
            build_field("destination", "Destination", "text"),
            build_field("dates", "Dates", "dateRange"),
            build_field("reason", "Purpose", "text"),
        ],
        "approvers": ["sun.yi", "zhou.wen"],
        "cc": ["lin.mei", "wang.fang"],
    },
    "contract": {
        "name": "用印申请",
        "fields": [
            build_field("reason", "文件名称", "text"),
            build_field("files", "文件", "attachment"),
        ],
        "approvers": ["gao.lei", "zhou.wen"],
        "cc": [],
    },
}


async def seed_templates(context: DemoContext) -> dict[str, UUID]:
    """Create `TEMPLATES` and return their ids under the same keys."""
    template_ids = {}
    for index, (icon, template) in enumerate(TEMPLATES.items()):
        body = TemplateCreate(
            name=template["name"],
            icon=icon,
            fields=template["fields"],
            steps=[
                {"order": order, "approver_id": context.users[user_key].id}
                for order, user_key in enumerate(template["approvers"], start=1)
            ],
            cc_ids=[context.users[user_key].id for user_key in template["cc"]],
            is_leave=icon == "leave",
        )
        created_at = context.now - TEMPLATE_AGE + timedelta(minutes=index)
        template_ids[icon] = await create_template(
            context.db_session, context.get_actor("lin.mei"), body, created_at
        )
    return template_ids
