from datetime import timedelta

import pytest

from tests.support.responses import get_error


@pytest.fixture
async def rate_limited_invitee(admin_client, create_invitee):
    invitee = await create_invitee()
    for _ in range(3):
        (await admin_client.post(f"/invitations/{invitee.id}/resend")).raise_for_status()
    return invitee


async def test_resend_queues_the_email_again(admin_client, create_invitee, get_queued_emails):
    invitee = await create_invitee()

    await admin_client.post(f"/invitations/{invitee.id}/resend")

    assert [email.recipient for email in await get_queued_emails()] == [invitee.email]


async def test_fourth_resend_in_an_hour_gets_429(
    admin_client, rate_limited_invitee, get_queued_emails
):
    response = await admin_client.post(f"/invitations/{rate_limited_invitee.id}/resend")

    assert get_error(response) == (429, "rate_limited")
    assert len(await get_queued_emails()) == 3


async def test_resend_limit_resets_after_an_hour(admin_client, rate_limited_invitee, clock):
    clock.advance_time(timedelta(hours=1))

    response = await admin_client.post(f"/invitations/{rate_limited_invitee.id}/resend")

    assert response.status_code == 204


@pytest.mark.usefixtures("rate_limited_invitee")
async def test_resend_limit_applies_per_invitee(admin_client, create_invitee):
    other_invitee = await create_invitee()

    response = await admin_client.post(f"/invitations/{other_invitee.id}/resend")

    assert response.status_code == 204


async def test_resend_after_the_first_sign_in_is_a_conflict(admin_client, create_user):
    employee = await create_user()

    response = await admin_client.post(f"/invitations/{employee.id}/resend")

    assert get_error(response) == (409, "invitation_accepted")
