import pytest

from tongban.mail.models import OutgoingEmail


@pytest.fixture
def create_outgoing_email(save_records):
    async def create_outgoing_email(
        recipient="li@test.example", subject="Subject", body="Body", **columns
    ):
        email = OutgoingEmail(recipient=recipient, subject=subject, body=body, **columns)
        await save_records(email)

    return create_outgoing_email
