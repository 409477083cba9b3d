"""A real SMTP server on a loopback port, and the production settings that point to it."""

import email
import email.policy
import os
import socket

import pytest
from aiosmtpd.controller import Controller

from tongban.settings import ProductionSettings


class RecordingSmtpHandler:
    """Stores accepted messages. Each entry of `rejections` answers one MAIL or RCPT command."""

    def __init__(self):
        self.messages = []
        self.rejections = {"MAIL": [], "RCPT": []}

    async def handle_MAIL(self, _server, _session, envelope, address, _options):  # noqa: N802
        if self.rejections["MAIL"]:
            return self.rejections["MAIL"].pop(0)
        envelope.mail_from = address
        return "250 OK"

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if self.rejections["RCPT"]:
            return self.rejections["RCPT"].pop(0)
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages.append(message)
        return "250 OK"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        return listening_socket.getsockname()[1]


@pytest.fixture
def closed_port():
    """A loopback port that this test has reserved and that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture
def smtp_server():
    controller = Controller(
        RecordingSmtpHandler(),
        hostname="127.0.0.1",
        port=find_free_port(),
        server_hostname="localhost",
        ready_timeout=30,
    )
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def broker_url():
    return os.environ.get("REDIS_URL") or "memory://"


@pytest.fixture
def production_settings(settings, smtp_server, broker_url, tmp_path, monkeypatch):
    """Valid production settings, which are also set as this test's environment variables."""
    variables = {
        "DATABASE_URL": settings.database_url,
        "DATABASE_POOL_SIZE": str(settings.database_pool_size),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.server_address,
        "REDIS_URL": broker_url,
        "MEDIA_DIRECTORY": str(tmp_path / "media"),
        "SMTP_HOST": smtp_server.hostname,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "同办 <tongban@test.example>",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    # An empty working directory has no `.env` file.
    monkeypatch.chdir(tmp_path)
    return ProductionSettings()
