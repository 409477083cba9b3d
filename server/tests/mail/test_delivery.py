import asyncio
from datetime import timedelta

import pytest
from jinja2 import DictLoader

from tongban.locales import Locale
from tongban.mail.jobs import MAX_DEFERRAL_COUNT, deliver_queued_emails
from tongban.mail.mailer import MailerUnavailableError, SmtpMailer
from tongban.mail.rendering import render_email, template_environment


@pytest.fixture
def mailer(production_settings):
    return SmtpMailer(production_settings)


def get_subjects(smtp_server):
    return [message["Subject"] for message in smtp_server.handler.messages]


async def test_chinese_email_arrives_intact_and_its_row_is_deleted(
    create_outgoing_email, job_context, smtp_server, get_queued_emails
):
    await create_outgoing_email(subject="年度预算", body="请审批 <b>&</b>")

    await deliver_queued_emails(job_context)

    [message] = smtp_server.handler.messages
    assert (message["From"], message["To"]) == ("同办 <tongban@test.example>", "li@test.example")
    assert (message["Subject"], message.get_content().strip()) == ("年度预算", "请审批 <b>&</b>")
    assert await get_queued_emails() == []


@pytest.mark.parametrize(
    ("title", "expected_subject"),
    [
        ("Plan\r\nBcc: wang@test.example", "Plan Bcc: wang@test.example"),
        ("{{ 1 + 1 }} <b>", "{{ 1 + 1 }} <b>"),
        ("=?utf-8?q?a=0ABcc:_wang@test.example?=", "= ?utf-8?q?a=0ABcc:_wang@test.example?="),
    ],
)
async def test_user_text_stays_text_in_the_subject(
    mailer, smtp_server, monkeypatch, title, expected_subject
):
    loader = DictLoader({"example.en.txt": "{% set subject %}{{ title }}{% endset %}"})
    monkeypatch.setattr(template_environment, "loader", loader)
    subject, body = render_email("example", Locale.EN, {"title": title})

    await mailer.send_email("li@test.example", subject, body)

    [message] = smtp_server.handler.messages
    assert (message["Subject"], message["Bcc"]) == (expected_subject, None)


async def test_code_is_sent_ahead_of_earlier_email(
    create_outgoing_email, create_client, job_context, smtp_server
):
    await create_outgoing_email(subject="Invitation")
    client = await create_client()
    await client.post("/auth/code/request", json={"email": "wang@test.example", "locale": "en"})

    await deliver_queued_emails(job_context)

    first_subject, second_subject = get_subjects(smtp_server)
    assert first_subject.endswith("is your Tongban sign-in code")
    assert second_subject == "Invitation"


async def test_expired_email_is_deleted_also_while_smtp_is_unreachable(
    create_outgoing_email, job_context, clock, production_settings, closed_port, get_queued_emails
):
    production_settings.smtp_port = closed_port
    await create_outgoing_email(expires_at=clock.get_current_time())

    await deliver_queued_emails(job_context)

    assert await get_queued_emails() == []


async def test_email_stays_queued_while_smtp_is_unreachable(
    create_outgoing_email, job_context, production_settings, closed_port, get_queued_emails
):
    production_settings.smtp_port = closed_port
    await create_outgoing_email()

    with pytest.raises(MailerUnavailableError):
        await deliver_queued_emails(job_context)

    assert len(await get_queued_emails()) == 1


async def test_starttls_does_not_fall_back_to_plain_text(mailer, production_settings, smtp_server):
    production_settings.smtp_security = "starttls"

    with pytest.raises(MailerUnavailableError):
        await mailer.send_email("li@test.example", "Subject", "Body")

    assert get_subjects(smtp_server) == []


async def test_temporarily_rejected_email_is_retried_without_blocking_others(
    create_outgoing_email, job_context, smtp_server, clock
):
    smtp_server.handler.rejections["RCPT"] = ["450 Mailbox busy"]
    await create_outgoing_email(subject="First")
    await create_outgoing_email(subject="Second")

    await deliver_queued_emails(job_context)
    assert get_subjects(smtp_server) == ["Second"]

    clock.advance_time(timedelta(minutes=1))
    await deliver_queued_emails(job_context)
    assert get_subjects(smtp_server) == ["Second", "First"]


@pytest.mark.parametrize(
    ("reply", "deferral_count"), [("550 No such user", 0), ("450 Mailbox busy", MAX_DEFERRAL_COUNT)]
)
async def test_undeliverable_email_is_dropped(
    create_outgoing_email, job_context, smtp_server, get_queued_emails, reply, deferral_count
):
    smtp_server.handler.rejections["RCPT"] = [reply]
    await create_outgoing_email(deferral_count=deferral_count)

    await deliver_queued_emails(job_context)

    assert await get_queued_emails() == []


async def test_message_that_cannot_be_built_does_not_block_others(
    create_outgoing_email, job_context, smtp_server
):
    await create_outgoing_email(recipient="line\nbreak@test.example")
    await create_outgoing_email(subject="Second")

    await deliver_queued_emails(job_context)

    assert get_subjects(smtp_server) == ["Second"]


async def test_concurrent_runs_send_each_email_once(
    create_outgoing_email, job_context, smtp_server
):
    subjects = [f"Subject {index}" for index in range(6)]
    for subject in subjects:
        await create_outgoing_email(subject=subject)

    await asyncio.gather(*(deliver_queued_emails(job_context) for _ in range(3)))

    assert sorted(get_subjects(smtp_server)) == subjects


def test_every_template_exists_in_both_languages():
    file_names = template_environment.list_templates(extensions=["txt"])
    templates = {file_name.split(".")[0] for file_name in file_names}

    assert "accounts/emails/sign_in_code" in templates
    assert set(file_names) == {f"{name}.{locale}.txt" for name in templates for locale in Locale}
