from datetime import UTC
from typing import NamedTuple

from tests.support.dates import DEFAULT_TIME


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


class InMemoryMediaStorage:
    """A `MediaStorage` that keeps each file's content in `files`, by key."""

    def __init__(self):
        self.files = {}

    async def write_file(self, key, chunks):
        self.files[key] = b"".join([chunk async for chunk in chunks])

    async def get_file_size(self, key):
        if key not in self.files:
            raise FileNotFoundError(key)
        return len(self.files[key])

    async def read_file(self, key):
        yield self.files[key]

    async def delete_file(self, key):
        self.files.pop(key, None)
