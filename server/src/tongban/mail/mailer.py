from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from tongban.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 20
MIN_PERMANENT_REPLY_CODE = 500


class MailerUnavailableError(Exception):
    """No message can be sent now: the connection, TLS, login or sender address failed."""


class MessageRejectedError(Exception):
    """The mail server refused one message with the SMTP status `reply_code`."""

    def __init__(self, reply_code: int) -> None:
        super().__init__(f"The SMTP server rejected the message with reply_code={reply_code}")
        self.is_permanent = reply_code >= MIN_PERMANENT_REPLY_CODE


class Mailer(Protocol):
    async def send_email(self, recipient: str, subject: str, body: str) -> None:
        """Send plain text, or raise `MailerUnavailableError` or `MessageRejectedError`."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    async def send_email(self, recipient: str, subject: str, body: str) -> None:
        settings = self.settings
        password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
        try:
            await aiosmtplib.send(
                build_message(settings.smtp_sender, recipient, subject, body),
                recipients=[recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPRecipientsRefused as error:
            raise MessageRejectedError(error.recipients[0].code) from error
        except aiosmtplib.SMTPDataError as error:
            raise MessageRejectedError(error.code) from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailerUnavailableError(
                f"SMTP server {settings.smtp_host}:{settings.smtp_port} failed: {error}"
            ) from error


def build_message(sender: str, recipient: str, subject: str, body: str) -> EmailMessage:
    sender_domain = parseaddr(sender)[1].rpartition("@")[2]
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(body, cte="quoted-printable")
    return message
