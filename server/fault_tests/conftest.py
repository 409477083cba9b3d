import shutil
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import httpx
import pytest

from fault_tests.installation import ADMIN_EMAIL, Installation
from fault_tests.processes import TIMEOUT_SECONDS
from fault_tests.workload import Workload
from tests.support.polling import wait_until

pytest.register_assert_rewrite("fault_tests.assertions")


async def post_json(client, url, **body):
    return (await client.post(url, json=body)).raise_for_status().json()


@pytest.fixture(scope="session")
async def installation(tmp_path_factory):
    for program in ("pg_config", "redis-server"):
        if shutil.which(program) is None:
            pytest.exit(f"{program} is not on PATH; install the PostgreSQL and Redis servers")
    directory = tmp_path_factory.mktemp("installation")
    # Outside pytest's temporary directory, which only the current user can enter.
    with TemporaryDirectory(prefix="tongban-postgresql-") as database_directory:
        installation = Installation(directory, Path(database_directory))
        try:
            await installation.start_services()
            yield installation
        finally:
            installation.stop_services()
            shutil.rmtree(installation.media_directory)


@pytest.fixture(scope="session")
async def client(installation):
    # Without keep-alive, requests reach both workers and never meet a connection that timed out.
    limits = httpx.Limits(max_keepalive_connections=0)
    async with httpx.AsyncClient(
        base_url=installation.api_url, limits=limits, timeout=TIMEOUT_SECONDS, trust_env=False
    ) as client:
        yield client


@pytest.fixture(scope="session")
async def token(installation, client):
    """Sign `client` in as the first admin, with a code that arrives by e-mail."""
    await post_json(client, "/auth/code/request", email=ADMIN_EMAIL, locale="en")
    subjects = await wait_until(
        lambda: installation.smtp.get_subjects(ADMIN_EMAIL), TIMEOUT_SECONDS
    )
    code = subjects[0].split()[0]
    sign_in = await post_json(client, "/auth/code/verify", email=ADMIN_EMAIL, code=code)
    client.headers["Authorization"] = f"Bearer {sign_in['token']}"
    await post_json(client, "/companies", name="Test Co", adminName="Lin Mei", timezone="UTC")
    return sign_in["token"]


@pytest.fixture
async def workload(client, token):
    """A workload in a new project. Its assignee is offline, so each task causes an e-mail."""
    invitation = await post_json(client, "/invitations", emails=[f"{uuid4().hex}@test.example"])
    [assignee] = invitation["users"]
    project = await post_json(client, "/projects", name="Office move", memberIds=[assignee["id"]])
    return Workload(client, project["id"], assignee)
