import pytest

from tongban.mail.models import OutgoingEmail


@pytest.fixture
def create_outgoing_email(save_records):
    async def create_outgoing_email(subject="Subject", body="Body", **columns):
        email = OutgoingEmail(recipient="li@test.example", subject=subject, body=body, **columns)
        await save_records(email)

    return create_outgoing_email
