import asyncio
import errno
import random
import tracemalloc

import pytest

from tests.support.responses import get_error
from tests.support.uploads import post_file, upload_file
from tongban.media.storage import CHUNK_SIZE, DiskMediaStorage

KEY = "0123456789abcdef"
LARGE_FILE_SIZE = 20 * 2**20


@pytest.fixture
def media_storage(tmp_path):
    return DiskMediaStorage(tmp_path / "media")


def list_files(storage):
    return [path for path in storage.directory.rglob("*") if path.is_file()]


async def stream_then_raise(error):
    yield b"first chunk"
    raise error


async def test_file_of_several_chunks_downloads_unchanged(uploader_client):
    content = random.Random(1).randbytes(5 * CHUNK_SIZE + 1)
    key = await upload_file(uploader_client, content=content)

    response = await uploader_client.get(f"/media/{key}")

    assert response.content == content


async def test_unwritable_directory_gets_503(uploader_client, media_storage):
    # A regular file at the directory's path blocks writes for root too, unlike a permission bit.
    media_storage.directory.touch()

    response = await post_file(uploader_client)

    assert get_error(response) == (503, "media_storage_unavailable")


async def test_download_of_a_file_missing_from_disk_gets_503(uploader_client, media_storage):
    key = await upload_file(uploader_client)
    await media_storage.delete_file(key)

    response = await uploader_client.get(f"/media/{key}")

    assert response.status_code == 503


async def test_storage_failure_is_logged_without_the_key(uploader_client, media_storage, caplog):
    key = await upload_file(uploader_client)
    await media_storage.delete_file(key)

    with caplog.at_level("ERROR"):
        await uploader_client.get(f"/media/{key}")

    assert "FileNotFoundError" in caplog.text
    assert key not in caplog.text


async def test_failed_write_leaves_no_file(media_storage):
    with pytest.raises(OSError, match="disk full"):
        await media_storage.write_file(KEY, stream_then_raise(OSError(errno.ENOSPC, "disk full")))

    assert list_files(media_storage) == []


async def test_interrupted_write_is_not_readable(media_storage):
    with pytest.raises(asyncio.CancelledError):
        await media_storage.write_file(KEY, stream_then_raise(asyncio.CancelledError()))

    with pytest.raises(FileNotFoundError):
        await media_storage.get_file_size(KEY)


async def test_concurrent_uploads_allocate_less_than_one_file(uploader_client, tmp_path):
    source_path = tmp_path / "large.bin"
    source_path.write_bytes(bytes(LARGE_FILE_SIZE))

    async def upload_large_file():
        with source_path.open("rb") as file:
            await upload_file(uploader_client, content=file)

    tracemalloc.start()
    try:
        await asyncio.gather(*(upload_large_file() for _ in range(4)))
        _, peak_size = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()

    assert peak_size < LARGE_FILE_SIZE
