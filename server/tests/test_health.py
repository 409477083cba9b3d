from httpx import ASGITransport, AsyncClient

from tests.support.responses import get_error
from tongban.app import create_app
from tongban.provisioning import replace_database_name


async def test_health_is_200_when_the_database_answers(live_server_url):
    async with AsyncClient(base_url=live_server_url, trust_env=False) as client:
        response = await client.get("/health")

    assert response.json() == {"status": "ok", "service": "tongban"}


async def test_health_is_503_when_the_database_is_missing(settings, adapters):
    settings.database_url = replace_database_name(settings.database_url, "tongban_test_missing")
    transport = ASGITransport(create_app(settings, adapters))

    async with AsyncClient(transport=transport, base_url="http://localhost") as client:
        response = await client.get("/health")

    assert get_error(response) == (503, "database_unavailable")
