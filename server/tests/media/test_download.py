from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.uploads import PDF_CONTENT, encode_image, upload_file, upload_photo


def encode_image_with_corrupt_exif():
    """Return a rotated JPEG whose rational XResolution tag (0x011A) holds text."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    return encode_image(exif=exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a"))


async def test_colleague_downloads_the_uploaded_content(
    uploader_client, create_user, create_client
):
    key = await upload_file(uploader_client)
    colleague_client = await create_client(await create_user())

    response = await colleague_client.get(f"/media/{key}")

    assert response.content == PDF_CONTENT


async def test_download_has_name_type_and_nosniff(uploader_client):
    key = await upload_file(uploader_client, "报销 1.pdf")

    headers = (await uploader_client.get(f"/media/{key}")).headers

    assert headers["Content-Disposition"] == (
        "attachment; filename*=UTF-8''%E6%8A%A5%E9%94%80%201.pdf"
    )
    assert headers["Content-Type"] == "application/pdf"
    assert headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "GIF", "WEBP"])
async def test_raster_image_is_served_inline(uploader_client, image_format):
    key = await upload_file(uploader_client, "image", encode_image(image_format=image_format))

    response = await uploader_client.get(f"/media/{key}")

    assert response.headers["Content-Disposition"].startswith("inline")


@pytest.mark.parametrize(
    ("content", "content_type"),
    [
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", "image/svg+xml", id="svg"),
        pytest.param(b"<p>Hello</p>", "text/html", id="html"),
        pytest.param(b"<p>Hello</p>", "image/png", id="mislabelled"),
        pytest.param(encode_image()[:2000], "image/jpeg", id="truncated"),
        pytest.param(encode_image_with_corrupt_exif(), "image/jpeg", id="corrupt_exif"),
        pytest.param(encode_image(4000, 4000), "image/jpeg", id="too_many_pixels"),
    ],
)
async def test_other_content_is_served_as_attachment(uploader_client, content, content_type):
    key = await upload_file(uploader_client, "image", content, content_type)

    response = await uploader_client.get(f"/media/{key}")

    assert response.headers["Content-Disposition"].startswith("attachment")


@pytest.mark.parametrize("path_suffix", ["", "/thumbnail"])
async def test_other_company_gets_404(
    uploader_client, create_company, create_user, create_client, path_suffix
):
    key = await upload_photo(uploader_client)
    other_admin = await create_user(company=await create_company(), role="admin")

    response = await (await create_client(other_admin)).get(f"/media/{key}{path_suffix}")

    assert response.status_code == 404


async def test_thumbnail_is_a_small_upright_jpeg_without_metadata(uploader_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    key = await upload_file(uploader_client, "photo.jpg", encode_image(1280, 960, exif=exif))

    response = await uploader_client.get(f"/media/{key}/thumbnail")

    thumbnail = Image.open(BytesIO(response.content))
    assert (thumbnail.format, thumbnail.size) == ("JPEG", (300, 400))
    assert dict(thumbnail.getexif()) == {}


async def test_document_has_no_thumbnail(uploader_client):
    key = await upload_file(uploader_client)

    response = await uploader_client.get(f"/media/{key}/thumbnail")

    assert response.status_code == 404


async def test_no_database_connection_is_held_while_the_file_streams(
    uploader_client, media_storage, engine, monkeypatch
):
    async def stream_connection_count(_key):
        yield str(engine.pool.checkedout()).encode()

    key = await upload_file(uploader_client, content=b"1")
    monkeypatch.setattr(media_storage, "read_file", stream_connection_count)

    response = await uploader_client.get(f"/media/{key}")

    assert response.text == "0"
