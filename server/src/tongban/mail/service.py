from collections.abc import Mapping
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from tongban.job_queue import enqueue_after_commit
from tongban.locales import Locale
from tongban.mail.models import OutgoingEmail
from tongban.mail.rendering import render_email

DELIVERY_JOB_NAME = "deliver_queued_emails"


def queue_email(
    db_session: AsyncSession,
    *,
    recipient: str,
    locale: Locale,
    template: str,
    context: Mapping[str, object],
    expires_at: datetime | None = None,
) -> None:
    """Add an e-mail to the outbox; delivery starts when the transaction commits.

    `template` is a path for `render_email`, such as "accounts/emails/sign_in_code".
    """
    subject, body = render_email(template, locale, context)
    db_session.add(
        OutgoingEmail(recipient=recipient, subject=subject, body=body, expires_at=expires_at)
    )
    enqueue_after_commit(db_session, DELIVERY_JOB_NAME)
