from uuid import uuid4

import pytest

from tests.approvals.helpers import (
    DATES_FIELD,
    DEFAULT_FIELDS,
    REASON_FIELD,
    REQUIRED_DATES_FIELD,
    build_steps,
    build_template_body,
)
from tests.support.responses import get_error, get_field_errors
from tongban.approvals.models import ApprovalTemplate

KEYLESS_FIELD = {"label": "Note", "type": "text"}


async def test_employee_gets_fields_steps_and_cc_users(team, create_approval_template):
    await create_approval_template()

    [template] = (await team.submitter.get_json("/templates"))["items"]

    assert template["fields"] == DEFAULT_FIELDS
    assert [step["approver"]["name"] for step in template["steps"]] == ["Li Na", "Wang Fang"]
    assert [cc_user["name"] for cc_user in template["ccUsers"]] == ["Sun Yi"]


async def test_omitted_field_keys_are_generated(create_approval_template):
    template = await create_approval_template(fields=[KEYLESS_FIELD] * 2)

    assert len({field["key"] for field in template["fields"]}) == 2


async def test_generated_field_key_is_stored_on_update(team, create_approval_template):
    template = await create_approval_template()

    response = await team.admin.update_template(template, fields=[KEYLESS_FIELD])

    assert await team.admin.get_json(f"/templates/{template['id']}") == response.json()


async def test_repeated_id_creates_one_template(create_approval_template, count_rows):
    template_id = str(uuid4())

    await create_approval_template(id=template_id)
    await create_approval_template(id=template_id)

    assert await count_rows(ApprovalTemplate) == 1


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"name": " "}, {"name": "string_too_short"}),
        ({"fields": [REASON_FIELD] * 2}, {"fields": "duplicate_field_key"}),
        ({"fields": [KEYLESS_FIELD] * 31}, {"fields": "too_long"}),
        ({"steps": []}, {"steps": "too_short"}),
        ({"steps": [{"order": 2, "approverId": str(uuid4())}]}, {"steps": "invalid_step_order"}),
        ({"isLeave": True, "fields": [DATES_FIELD]}, {"isLeave": "leave_range_required"}),
    ],
)
async def test_invalid_template_is_rejected(team, count_rows, overrides, expected_errors):
    body = build_template_body([team.first_approver], **overrides)

    response = await team.admin.client.post("/templates", json=body)

    assert get_field_errors(response) == expected_errors
    assert await count_rows(ApprovalTemplate) == 0


@pytest.mark.parametrize(("step_count", "expected_status"), [(10, 201), (11, 422)])
async def test_template_has_at_most_ten_steps(team, step_count, expected_status):
    body = build_template_body([team.first_approver] * step_count)

    response = await team.admin.client.post("/templates", json=body)

    assert response.status_code == expected_status


async def test_leave_template_rejects_second_required_date_range(team, create_approval_template):
    template = await create_approval_template(isLeave=True, fields=[REQUIRED_DATES_FIELD])
    fields = [REQUIRED_DATES_FIELD, REQUIRED_DATES_FIELD | {"key": "travel"}]

    response = await team.admin.update_template(template, fields=fields)

    assert get_error(response) == (422, "leave_range_required")


async def test_update_keeps_omitted_properties(team, create_approval_template):
    template = await create_approval_template()

    response = await team.admin.update_template(template, name="报销")

    assert response.json() == template | {"name": "报销"}


async def test_update_replaces_steps_and_cc_users(team, create_approval_template):
    template = await create_approval_template()
    steps = build_steps([team.second_approver, team.colleague, team.first_approver])
    cc_ids = [team.admin.id, team.cc_user.id]

    await team.admin.update_template(template, steps=steps[::-1], ccIds=cc_ids * 2)

    stored_template = await team.admin.get_json(f"/templates/{template['id']}")
    names = [step["approver"]["name"] for step in stored_template["steps"]]
    assert names == ["Wang Fang", "He Tao", "Li Na"]
    assert stored_template["ccIds"] == cc_ids


async def test_deactivated_template_is_listed_for_admins_only(team, create_approval_template):
    await team.admin.update_template(await create_approval_template(), active=False)

    assert (await team.submitter.get_json("/templates"))["items"] == []
    assert (await team.admin.get_json("/templates", active=True))["items"] == []
    assert len((await team.admin.get_json("/templates"))["items"]) == 1


async def test_template_marks_deactivated_approver(team, create_approval_template, deactivate_user):
    await create_approval_template()
    await deactivate_user(team.second_approver)

    [template] = (await team.submitter.get_json("/templates"))["items"]

    assert template["needsApprover"] is True
    assert [step["approver"]["active"] for step in template["steps"]] == [True, False]


async def test_unused_template_can_be_deleted(team, create_approval_template, count_rows):
    template = await create_approval_template()

    response = await team.admin.client.delete(f"/templates/{template['id']}")

    assert response.status_code == 204
    assert await count_rows(ApprovalTemplate) == 0


async def test_template_of_withdrawn_request_cannot_be_deleted(team, pending_request):
    await team.submitter.send_action(pending_request, "withdraw", 1)
    url = f"/templates/{pending_request['templateId']}"

    response = await team.admin.client.delete(url)

    assert get_error(response) == (409, "template_in_use")
    assert (await team.admin.get_json(url))["isInUse"] is True


async def test_new_template_is_published_to_company(
    team, create_approval_template, get_published_tags
):
    await create_approval_template()

    assert await get_published_tags(team.colleague.user) == {"Template"}
