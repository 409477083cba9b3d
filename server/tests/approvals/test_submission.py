from uuid import uuid4

import pytest

from tests.approvals.helpers import AMOUNT_FIELD, DEFAULT_VALUES, FILES_FIELD, build_steps
from tests.support.responses import get_error, get_field_errors
from tests.support.uploads import upload_file
from tongban.approvals.models import ApprovalRequest
from tongban.notifications.models import Notification


async def test_new_request_is_pending_with_template_name_as_title(create_approval_request):
    request = await create_approval_request(name="请假")

    assert (request["title"], request["state"], request["currentStep"]) == ("请假", "pending", 1)


async def test_template_edit_does_not_change_existing_request(team, pending_request):
    response = await team.admin.update_template(
        {"id": pending_request["templateId"]},
        name="Renamed",
        fields=[AMOUNT_FIELD],
        steps=build_steps([team.colleague]),
        ccIds=[],
        active=False,
    )

    assert response.status_code == 200
    assert await team.submitter.get_request(pending_request) == pending_request


async def test_repeated_id_creates_and_notifies_once(team, create_approval_template, count_rows):
    template = await create_approval_template()
    request_id = str(uuid4())
    await team.submitter.submit_request(template, id=request_id)

    response = await team.submitter.submit_request(template, id=request_id)

    assert response.json()["id"] == request_id
    assert await count_rows(ApprovalRequest) == 1
    assert len(await team.first_approver.list_notification_kinds()) == 1


async def test_deactivated_template_cannot_be_submitted(team, create_approval_template):
    template = await create_approval_template()
    await team.admin.update_template(template, active=False)

    response = await team.submitter.submit_request(template)

    assert get_error(response) == (422, "template_deactivated")


async def test_error_names_step_of_deactivated_approver(
    team, create_approval_template, deactivate_user
):
    template = await create_approval_template()
    await deactivate_user(team.second_approver)

    response = await team.submitter.submit_request(template)

    assert get_field_errors(response) == {"steps.1": "approver_deactivated"}
    assert "step 2" in response.json()["message"]


async def test_deactivated_cc_user_is_omitted(team, create_approval_template, deactivate_user):
    template = await create_approval_template()
    await deactivate_user(team.cc_user)

    response = await team.submitter.submit_request(template)

    assert response.json()["ccIds"] == []


async def test_invalid_values_are_all_named_and_nothing_is_stored(
    team, create_approval_template, count_rows
):
    template = await create_approval_template()
    values = {"amount": "ten", "dates": {"start": "2027-03-12", "end": "2027-03-11"}, "extra": 1}

    response = await team.submitter.submit_request(template, values)

    assert get_field_errors(response) == {
        "values.reason": "missing",
        "values.amount": "decimal_parsing",
        "values.dates": "end_before_start",
        "values.extra": "unknown_field",
    }
    assert (await count_rows(ApprovalRequest), await count_rows(Notification)) == (0, 0)


async def test_more_values_than_field_limit_give_one_error(team, create_approval_template):
    values = {f"key{index}": "x" for index in range(31)}

    response = await team.submitter.submit_request(await create_approval_template(), values)

    assert get_field_errors(response) == {"values": "too_long"}


@pytest.mark.parametrize(("amount", "expected"), [(0.1, "0.1"), ("1280.50", "1280.50")])
async def test_number_is_returned_as_exact_decimal(create_approval_request, amount, expected):
    request = await create_approval_request(DEFAULT_VALUES | {"amount": amount})

    assert request["values"]["amount"] == expected


async def test_approver_gets_attachments_of_request(team, create_approval_request):
    key = await upload_file(team.submitter.client, name="报销单 1月.pdf")
    submitted_request = await create_approval_request(DEFAULT_VALUES | {"files": [key]})

    request = await team.first_approver.get_request(submitted_request)

    assert request["attachmentKeys"] == request["values"]["files"] == [key]
    assert request["attachments"][0]["name"] == "报销单 1月.pdf"


async def test_upload_of_another_user_is_rejected(team, create_approval_template, count_rows):
    template = await create_approval_template()
    key = await upload_file(team.colleague.client)

    response = await team.submitter.submit_request(template, DEFAULT_VALUES | {"files": [key]})

    assert get_field_errors(response) == {"values.files": "media_not_found"}
    assert await count_rows(ApprovalRequest) == 0


async def test_attachment_limit_spans_all_fields(team, create_approval_template):
    template = await create_approval_template(fields=[FILES_FIELD, FILES_FIELD | {"key": "quotes"}])
    keys = [await upload_file(team.submitter.client) for _ in range(10)]

    response = await team.submitter.submit_request(
        template, {"files": keys[:5], "quotes": keys[5:]}
    )

    assert get_field_errors(response) == {"values.quotes": "too_many_attachments"}
