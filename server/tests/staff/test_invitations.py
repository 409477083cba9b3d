import asyncio

import pytest

from tests.support.responses import get_error, get_json
from tongban.mail.jobs import deliver_queued_emails

EMAIL = "xu@test.example"


async def invite_emails(client, emails, **fields):
    return await client.post("/invitations", json={"emails": emails, "role": "employee", **fields})


def build_emails(count):
    return [f"invitee{index}@test.example" for index in range(count)]


async def test_invitation_creates_an_invited_user(admin_client, create_department):
    department = await create_department(name="Design")

    response = await invite_emails(
        admin_client, [" Xu@Test.Example "], role="manager", departmentId=str(department.id)
    )

    [member] = response.json()["users"]
    assert (member["email"], member["status"]) == (EMAIL, "invited")
    assert (member["role"], member["departmentName"]) == ("manager", "Design")


async def test_named_address_sets_the_initial_name(admin_client):
    response = await invite_emails(admin_client, [f"徐静 <{EMAIL}>"])

    assert response.json()["users"][0]["name"] == "徐静"


@pytest.mark.parametrize(
    ("locale", "expected_subject"),
    [(None, "Lin Mei invited you to Test Co on Tongban"), ("zh", "Lin Mei邀请你在同办加入Test Co")],
)
async def test_email_states_the_server_address(
    admin_client, get_queued_emails, locale, expected_subject
):
    await invite_emails(admin_client, [EMAIL], locale=locale)

    [email] = await get_queued_emails()
    assert (email.recipient, email.subject) == (EMAIL, expected_subject)
    assert "https://tongban.example" in email.body


async def test_delivery_job_sends_the_invitation(admin_client, job_context, mailer):
    await invite_emails(admin_client, [EMAIL])

    await deliver_queued_emails(job_context)

    assert [email.recipient for email in mailer.sent_emails] == [EMAIL]


async def test_email_to_an_existing_account_uses_its_language(
    admin_client, create_user, get_queued_emails
):
    await create_user(company=None, email=EMAIL, locale="zh")

    await invite_emails(admin_client, [EMAIL], locale="en")

    [email] = await get_queued_emails()
    assert "邀请你" in email.subject


async def test_waiting_user_joins_with_the_invited_role(admin_client, create_user, create_client):
    waiting_user = await create_user(company=None, email=EMAIL, name="Xu Jing", role="admin")
    client = await create_client(waiting_user)

    await invite_emails(admin_client, [EMAIL])

    member = (await client.get(f"/users/{waiting_user.id}")).json()
    assert (member["name"], member["role"], member["status"]) == ("Xu Jing", "employee", "active")


async def test_invalid_and_existing_addresses_are_rejected(admin, admin_client):
    response = await invite_emails(admin_client, ["xu@", EMAIL, admin.email])

    assert [member["email"] for member in response.json()["users"]] == [EMAIL]
    assert response.json()["rejectedEmails"] == ["xu@", admin.email]


async def test_repeated_address_is_invited_once(admin_client, get_queued_emails):
    await invite_emails(admin_client, [EMAIL, EMAIL.upper()])

    assert len(await get_queued_emails()) == 1


async def test_address_in_another_company_is_rejected_without_naming_it(
    admin_client, create_user, create_company
):
    await create_user(company=await create_company(), email=EMAIL)

    response = await invite_emails(admin_client, [EMAIL])

    assert response.json() == {"users": [], "rejectedEmails": [EMAIL]}


async def test_user_of_another_company_is_neither_changed_nor_emailed(
    admin_client, other_company_admin, other_company_client, get_queued_emails
):
    expected_profile = await get_json(other_company_client, "/me")

    await invite_emails(admin_client, [f"Xu Jing <{other_company_admin.email}>"])

    assert await get_json(other_company_client, "/me") == expected_profile
    assert await get_queued_emails() == []


async def test_one_of_two_concurrent_invitations_succeeds(admin_client, other_company_client):
    responses = await asyncio.gather(
        invite_emails(admin_client, [EMAIL]), invite_emails(other_company_client, [EMAIL])
    )

    assert sorted(len(response.json()["users"]) for response in responses) == [0, 1]


async def test_500_addresses_are_invited_in_one_call(admin_client):
    emails = build_emails(500)

    response = await invite_emails(admin_client, emails)

    assert [member["email"] for member in response.json()["users"]] == emails


async def test_501_addresses_are_rejected(admin_client):
    response = await invite_emails(admin_client, build_emails(501))

    assert (response.status_code, response.json()["fieldErrors"][0]["field"]) == (422, "emails")


async def test_department_of_another_company_is_rejected(
    admin_client, create_department, create_company, get_queued_emails
):
    department = await create_department(company=await create_company())

    response = await invite_emails(admin_client, [EMAIL], departmentId=str(department.id))

    assert get_error(response) == (422, "department_not_found")
    assert await get_queued_emails() == []


async def test_manager_cannot_invite(create_user, create_client):
    client = await create_client(await create_user(role="manager"))

    assert (await invite_emails(client, [EMAIL])).status_code == 403


async def test_preview_gives_the_status_of_each_entry(
    admin, admin_client, create_user, create_company
):
    deactivated_user = await create_user(active=False)
    other_user = await create_user(company=await create_company())
    expected_statuses = {
        f"Xu Jing <{EMAIL}>": "valid",
        EMAIL.upper(): "duplicate",
        "xu@": "invalid",
        admin.email: "alreadyMember",
        deactivated_user.email: "deactivated",
        other_user.email: "unavailable",
    }

    response = await admin_client.post(
        "/invitations/preview", json={"text": "; ".join(expected_statuses)}
    )

    entries = response.json()["entries"]
    assert {entry["text"]: entry["status"] for entry in entries} == expected_statuses


@pytest.mark.parametrize(
    "columns",
    [{"role": "admin"}, {"active": False}, {"first_signed_in_at": None}],
    ids=["active", "deactivated", "invited"],
)
async def test_preview_reveals_nothing_about_a_user_of_another_company(
    admin_client, create_user, create_company, columns
):
    await create_user(company=await create_company(), email=EMAIL, **columns)

    response = await admin_client.post("/invitations/preview", json={"text": EMAIL})

    assert response.json() == {
        "entries": [{"text": EMAIL, "email": EMAIL, "name": None, "status": "unavailable"}]
    }


async def test_preview_rejects_501_addresses(admin_client):
    text = "\n".join(build_emails(501))

    response = await admin_client.post("/invitations/preview", json={"text": text})

    assert get_error(response) == (422, "too_many_invitations")
