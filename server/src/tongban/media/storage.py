"""Storage of file contents by key."""

import asyncio
import os
from collections.abc import AsyncIterable, AsyncIterator, Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Protocol

import aiofiles
import aiofiles.os

CHUNK_SIZE = 256 * 1024


class MediaStorage(Protocol):
    """Every method raises `OSError` when the storage fails."""

    async def write_file(self, key: str, chunks: AsyncIterable[bytes]) -> None:
        """Store `chunks` atomically: a failed write leaves no file under `key`."""

    async def get_file_size(self, key: str) -> int:
        """Return the size in bytes, or raise `FileNotFoundError`."""

    def read_file(self, key: str) -> AsyncIterator[bytes]: ...

    async def delete_file(self, key: str) -> None:
        """Delete the file if it exists."""


class DiskMediaStorage:
    """Files under `directory`, in subdirectories named after the key's first two characters."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    async def write_file(self, key: str, chunks: AsyncIterable[bytes]) -> None:
        partial_path = self._get_partial_path(key)
        with self._omit_key_from_errors():
            await aiofiles.os.makedirs(partial_path.parent, exist_ok=True)
            try:
                async with aiofiles.open(partial_path, "wb") as file:
                    async for chunk in chunks:
                        await file.write(chunk)
                await asyncio.to_thread(_rename_durably, partial_path, self._get_path(key))
            except OSError:
                await self.delete_file(key)
                raise

    async def get_file_size(self, key: str) -> int:
        with self._omit_key_from_errors():
            return await aiofiles.os.path.getsize(self._get_path(key))

    async def read_file(self, key: str) -> AsyncIterator[bytes]:
        with self._omit_key_from_errors():
            async with aiofiles.open(self._get_path(key), "rb") as file:
                while chunk := await file.read(CHUNK_SIZE):
                    yield chunk

    async def delete_file(self, key: str) -> None:
        for path in (self._get_path(key), self._get_partial_path(key)):
            with self._omit_key_from_errors(), suppress(FileNotFoundError):
                await aiofiles.os.remove(path)

    def _get_path(self, key: str) -> Path:
        return self.directory / key[:2] / key

    def _get_partial_path(self, key: str) -> Path:
        return self._get_path(f"{key}.partial")

    @contextmanager
    def _omit_key_from_errors(self) -> Iterator[None]:
        """Replace an error's path with `directory`: a key grants access, and errors are logged."""
        try:
            yield
        except OSError as error:
            raise OSError(error.errno, error.strerror, str(self.directory)) from None


def _rename_durably(source_path: Path, target_path: Path) -> None:
    """Rename a file so that both its content and its new name survive a power failure."""
    _sync_path(source_path)
    source_path.replace(target_path)
    _sync_path(target_path.parent)


def _sync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
