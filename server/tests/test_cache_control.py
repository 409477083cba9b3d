from tests.support.uploads import upload_file


async def test_json_response_is_not_stored(create_user, create_client):
    client = await create_client(await create_user())

    response = await client.get("/me")

    assert response.headers["Cache-Control"] == "no-store"


async def test_media_keeps_its_own_cache_control(create_user, create_client):
    client = await create_client(await create_user())
    key = await upload_file(client)

    response = await client.get(f"/media/{key}")

    assert response.headers["Cache-Control"].startswith("private, max-age=")
