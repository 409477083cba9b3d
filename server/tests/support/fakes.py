from datetime import UTC, datetime
from typing import NamedTuple

# Wednesday, 10:00 in Asia/Shanghai.
DEFAULT_TIME = datetime(2027, 3, 10, 2, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.current_time = DEFAULT_TIME

    def get_current_time(self):
        return self.current_time

    def set_time(self, instant):
        self.current_time = instant.astimezone(UTC)

    def advance_time(self, duration):
        self.current_time += duration


class FakeJobQueue:
    def __init__(self):
        self.job_names = []

    def enqueue_job(self, job_name):
        self.job_names.append(job_name)


class SentEmail(NamedTuple):
    recipient: str
    subject: str
    body: str


class InMemoryMailer:
    def __init__(self):
        self.sent_emails = []

    async def send_email(self, recipient, subject, body):
        self.sent_emails.append(SentEmail(recipient, subject, body))
