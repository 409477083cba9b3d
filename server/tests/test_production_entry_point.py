"""`uvicorn tongban.main:app` as a separate process."""

import subprocess
import sys

import pytest
from httpx import AsyncClient

from tests.support.polling import wait_until
from tests.support.responses import get_error
from tests.support.smtp_fixtures import find_free_port
from tongban.settings import ProductionSettings, load_settings

EMAIL = "lin.mei@harbour.example"


@pytest.fixture
def broker_url():
    """A broker without a worker, so that the code's e-mail stays in the outbox."""
    return "memory://"


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
def server_port(production_settings, log_path):
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "tongban.main:app", "--port", str(port)]
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(command, stdout=log_file, stderr=log_file) as process,
    ):
        yield port
        process.terminate()


@pytest.fixture
async def client(server_port, log_path):
    await wait_until(lambda: "Uvicorn running" in log_path.read_text(), timeout_seconds=90)
    base_url = f"http://127.0.0.1:{server_port}"
    async with AsyncClient(base_url=base_url, trust_env=False, timeout=60) as client:
        yield client


async def test_development_logins_and_routes_do_not_exist(client):
    code_body = {"email": EMAIL, "code": "123456"}
    password_body = {"email": EMAIL, "password": "tongban-demo"}

    code_response = await client.post("/auth/code/verify", json=code_body)
    password_response = await client.post("/auth/password", json=password_body)
    admin_response = await client.post("/dev/admins", json={"email": EMAIL})

    assert get_error(code_response) == (401, "invalid_code")
    assert get_error(password_response) == (401, "invalid_credentials")
    assert get_error(admin_response) == (404, "not_found")


async def test_log_has_the_request_id_and_no_code_token_or_password(
    client, log_path, get_queued_emails
):
    password = "a secret password"
    await client.post("/auth/code/request", json={"email": EMAIL, "locale": "en"})
    [email] = await get_queued_emails()
    code = email.subject.split()[0]
    sign_in_response = await client.post("/auth/code/verify", json={"email": EMAIL, "code": code})
    token = sign_in_response.json()["token"]

    response = await client.patch(
        "/me", json={"password": password}, headers={"Authorization": f"Bearer {token}"}
    )

    expected_line = f"request_id={response.headers['X-Request-ID']} PATCH /me status=200"
    await wait_until(lambda: expected_line in log_path.read_text())
    assert [secret for secret in (code, token, password) if secret in log_path.read_text()] == []


@pytest.mark.usefixtures("production_settings")
@pytest.mark.parametrize("secret_key", ["", "short-secret", "ab" * 32])
def test_missing_or_weak_secret_key_prevents_startup(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        load_settings(ProductionSettings)
