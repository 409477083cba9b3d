from dataclasses import dataclass, field
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from dev.server.demo.approval_templates import TEMPLATES, seed_templates
from dev.server.demo.context import DemoContext
from dev.server.demo.sample_files import draw_invoice
from dev.server.demo.uploads import upload_demo_file
from tongban.approvals.schemas import ActionCreate, RequestCreate
from tongban.approvals.service import mark_request_read, record_action
from tongban.approvals.submission import submit_request

EVENT_INTERVAL = timedelta(minutes=23)
APPROVAL = ("approve", "")


@dataclass(frozen=True)
class DemoRequest:
    template_key: str
    submitter_key: str
    age: timedelta
    values: dict[str, Any]
    # (action, comment), one for each step from the first.
    actions: list[tuple[str, str]] = field(default_factory=list)
    reader_keys: list[str] = field(default_factory=list)
    # (description, amount), attached as a PDF.
    invoice_items: list[tuple[str, float]] = field(default_factory=list)


def build_demo_requests(today: date) -> dict[str, DemoRequest]:
    def build_range(week_offset: int, day_count: int) -> dict[str, str]:
        monday = today + timedelta(weeks=week_offset, days=-today.weekday())
        return {"start": str(monday), "end": str(monday + timedelta(days=day_count - 1))}

    return {
        "leave": DemoRequest(
            "leave",
            "chen.jie",
            timedelta(minutes=105),
            {"dates": build_range(2, 3), "reason": "Travelling home for my sister's wedding."},
            actions=[("approve", "Cover is arranged.")],
            reader_keys=["sun.yi"],
        ),
        "expense": DemoRequest(
            "expense",
            "sun.yi",
            timedelta(days=1),
            {"amount": "1280.50", "reason": "Client visit"},
            invoice_items=[("Train, return", 292), ("Hotel, 1 night", 568), ("Dinner", 420.5)],
        ),
        "purchase": DemoRequest(
            "purchase",
            "zhou.wen",
            timedelta(days=3),
            {"amount": "18400", "reason": "Meeting chairs"},
            reader_keys=["lin.mei", "zhang.wei"],
            invoice_items=[("16 meeting chairs", 17600), ("Delivery and assembly", 800)],
        ),
        "trip": DemoRequest(
            "trip",
            "liu.yang",
            timedelta(hours=5),
            {"destination": "杭州", "dates": build_range(1, 2), "reason": "展厅验收并拜访客户"},
        ),
        "blocked": DemoRequest(
            "contract", "zhang.wei", timedelta(days=6), {"reason": "展厅租赁合同"}
        ),
        "approved_leave": DemoRequest(
            "leave",
            "he.tao",
            timedelta(days=18),
            {"dates": build_range(-1, 2), "reason": "Moving house."},
            actions=[APPROVAL, ("approve", "Good luck with the move.")],
            reader_keys=["sun.yi"],
        ),
        "current_leave": DemoRequest(
            "leave",
            "li.na",
            timedelta(days=12),
            {"dates": build_range(0, 5), "reason": "年假"},
            actions=[("approve", "同意"), APPROVAL],
        ),
        "approved_trip": DemoRequest(
            "trip",
            "lin.mei",
            timedelta(days=4),
            {"destination": "Shenzhen", "dates": build_range(3, 2), "reason": "Supplier review."},
            actions=[APPROVAL, APPROVAL],
            reader_keys=["wang.fang"],
        ),
        "rejected": DemoRequest(
            "expense",
            "chen.jie",
            timedelta(days=5),
            {"amount": "860", "reason": "Audit team dinner"},
            actions=[("reject", "Please attach the VAT invoice, not the card slip.")],
            invoice_items=[("Dinner for 6", 860)],
        ),
        "withdrawn": DemoRequest(
            "purchase",
            "chen.jie",
            timedelta(days=9),
            {"amount": "2199", "reason": "Document scanner"},
            actions=[("withdraw", "Operations has a spare one.")],
        ),
    }


async def seed_approvals(context: DemoContext) -> None:
    # Gao Lei's template and request date from before his deactivation.
    former_approver = context.users["gao.lei"]
    deactivated_at = former_approver.deactivated_at
    former_approver.active, former_approver.deactivated_at = True, None
    template_ids = await seed_templates(context)
    for key, request in build_demo_requests(context.today).items():
        request_id = await seed_request(context, template_ids[request.template_key], request)
        await seed_history(context, request_id, request)
        context.record_ids[f"request:{key}"] = request_id
    former_approver.active, former_approver.deactivated_at = False, deactivated_at


async def seed_request(context: DemoContext, template_id: UUID, request: DemoRequest) -> UUID:
    values = dict(request.values)
    if request.invoice_items:
        content = draw_invoice(values["reason"], request.invoice_items)
        name = f"{values['reason']}.pdf"
        values["files"] = [await upload_demo_file(context, request.submitter_key, name, content)]
    return await submit_request(
        context.db_session,
        context.get_actor(request.submitter_key),
        RequestCreate(template_id=template_id, values=values),
        context.now - request.age,
    )


async def seed_history(context: DemoContext, request_id: UUID, request: DemoRequest) -> None:
    db_session = context.db_session
    event_time = context.now - request.age
    for user_key in [request.submitter_key, *request.reader_keys]:
        await mark_request_read(db_session, context.get_actor(user_key), request_id, event_time)
        event_time += EVENT_INTERVAL
    for index, (action, comment) in enumerate(request.actions):
        approver_key = TEMPLATES[request.template_key]["approvers"][index]
        actor = context.get_actor(request.submitter_key if action == "withdraw" else approver_key)
        await mark_request_read(db_session, actor, request_id, event_time)
        event_time += EVENT_INTERVAL
        body = ActionCreate(action=action, step=index + 1, comment=comment)
        await record_action(db_session, actor, request_id, body, event_time)
