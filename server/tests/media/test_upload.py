import re

import pytest

from tests.support.responses import get_error
from tests.support.uploads import PDF_CONTENT, encode_image, post_file, upload_file

MEBIBYTE = 2**20
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
CLOSING_BOUNDARY = b"\r\n--boundary--\r\n"


def build_part_header(name=b"plan.pdf"):
    return (
        b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="%s"\r\n\r\n' % name
    )


async def test_upload_keeps_name_size_and_type(uploader_client):
    response = await post_file(uploader_client, "报销单 1月.pdf")

    assert response.json() == {
        "key": response.json()["key"],
        "name": "报销单 1月.pdf",
        "size": len(PDF_CONTENT),
        "contentType": "application/pdf",
        "isImage": False,
    }


async def test_equal_files_get_distinct_128_bit_keys(uploader_client):
    first_key = await upload_file(uploader_client)
    second_key = await upload_file(uploader_client)

    assert re.fullmatch("[0-9a-f]{32}", first_key)
    assert first_key != second_key


async def test_file_of_20_mib_is_accepted(uploader_client):
    response = await post_file(uploader_client, content=bytes(20 * MEBIBYTE))

    assert response.json()["size"] == 20 * MEBIBYTE


@pytest.mark.parametrize("size", [20 * MEBIBYTE + 1, 21 * MEBIBYTE])
async def test_larger_file_gets_413(uploader_client, media_storage, size):
    response = await post_file(uploader_client, content=bytes(size))

    assert response.status_code == 413
    assert media_storage.files == {}


async def test_empty_file_gets_422(uploader_client):
    response = await post_file(uploader_client, content=b"")

    assert get_error(response) == (422, "empty_file")


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"not multipart", id="malformed"),
        pytest.param(build_part_header() + PDF_CONTENT, id="truncated"),
        pytest.param(build_part_header(b"a\x00.pdf") + b"1" + CLOSING_BOUNDARY, id="nul_in_name"),
        pytest.param(build_part_header(b"a" * 256) + b"1" + CLOSING_BOUNDARY, id="long_name"),
    ],
)
async def test_invalid_multipart_body_gets_422(uploader_client, media_storage, body):
    response = await uploader_client.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert response.status_code == 422
    assert media_storage.files == {}


async def test_unusable_charset_gets_422(uploader_client):
    headers = {"Content-Type": f"{MULTIPART_HEADERS['Content-Type']}; charset=undefined"}
    body = build_part_header() + PDF_CONTENT + CLOSING_BOUNDARY

    response = await uploader_client.post("/media", content=body, headers=headers)

    assert response.status_code == 422


async def test_body_without_file_part_names_the_field(uploader_client):
    response = await uploader_client.post("/media", json={})

    assert response.json()["fieldErrors"][0]["field"] == "file"


async def test_directories_are_removed_from_the_name(uploader_client):
    response = await post_file(uploader_client, "../reports/plan.pdf")

    assert response.json()["name"] == "plan.pdf"


async def test_invalid_content_type_becomes_octet_stream(uploader_client):
    response = await post_file(uploader_client, content_type="文档")

    assert response.json()["contentType"] == "application/octet-stream"


async def test_image_type_comes_from_the_content(uploader_client):
    response = await post_file(uploader_client, "scan", encode_image(image_format="PNG"), "a/b")

    assert (response.json()["contentType"], response.json()["isImage"]) == ("image/png", True)


async def test_unauthenticated_upload_is_rejected_before_its_body_is_read(create_client):
    sent_chunks = []

    async def stream_body():
        sent_chunks.append(build_part_header())
        yield sent_chunks[-1]

    client = await create_client()
    response = await client.post("/media", content=stream_body(), headers=MULTIPART_HEADERS)

    assert response.status_code == 401
    assert sent_chunks == []


async def test_no_database_connection_is_held_while_the_body_arrives(uploader_client, engine):
    connection_counts = []

    async def stream_body():
        for chunk in (build_part_header(), PDF_CONTENT, CLOSING_BOUNDARY):
            connection_counts.append(engine.pool.checkedout())
            yield chunk

    response = await uploader_client.post(
        "/media", content=stream_body(), headers=MULTIPART_HEADERS
    )

    assert response.status_code == 201
    assert connection_counts == [0, 0, 0]
