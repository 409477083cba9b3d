import pytest

from tests.attendance.attendance_client import AttendanceClient


@pytest.fixture
def create_attendance_client(create_user, create_client, clock):
    """Create a user from the arguments of `create_user`, and a client that acts as that user."""

    async def create_attendance_client(**user_columns):
        user = await create_user(**user_columns)
        return AttendanceClient(user, await create_client(user), clock)

    return create_attendance_client


@pytest.fixture
async def attendance_admin(create_attendance_client):
    """An admin whose company has had `RULE_BODY` since 1 January 2026."""
    admin = await create_attendance_client(role="admin", name="Admin")
    response = await admin.save_rule("2026-01-01 08:00")
    response.raise_for_status()
    return admin


@pytest.fixture
async def attendee(create_attendance_client, attendance_admin):
    """An employee of the company of `attendance_admin`."""
    return await create_attendance_client(name="He Tao")


@pytest.fixture
def create_leave(attendance_admin, create_client):
    """Submit a leave request as `user`, with `attendance_admin` as its only approver."""
    admin_client = attendance_admin.client
    template_body = {
        "name": "Leave",
        "isLeave": True,
        "fields": [{"key": "dates", "label": "Dates", "type": "dateRange", "required": True}],
        "steps": [{"order": 1, "approverId": str(attendance_admin.user.id)}],
    }

    async def create_leave(user, start_date, end_date, *, is_approved=True):
        template = (await admin_client.post("/templates", json=template_body)).json()
        body = {
            "templateId": template["id"],
            "values": {"dates": {"start": start_date, "end": end_date}},
        }
        response = await (await create_client(user)).post("/requests", json=body)
        actions_path = f"/requests/{response.json()['id']}/actions"
        if is_approved:
            await admin_client.post(actions_path, json={"action": "approve", "step": 1})

    return create_leave
