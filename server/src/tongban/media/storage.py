"""Storage of file contents by key."""

import asyncio
import os
from collections.abc import AsyncIterable, AsyncIterator
from contextlib import suppress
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
        await aiofiles.os.makedirs(partial_path.parent, exist_ok=True)
        try:
            async with aiofiles.open(partial_path, "wb") as file:
                async for chunk in chunks:
                    await file.write(chunk)
                await file.flush()
                await asyncio.to_thread(os.fsync, file.fileno())
            await aiofiles.os.replace(partial_path, self._get_path(key))
        except OSError:
            await self.delete_file(key)
            raise

    async def get_file_size(self, key: str) -> int:
        return await aiofiles.os.path.getsize(self._get_path(key))

    async def read_file(self, key: str) -> AsyncIterator[bytes]:
        async with aiofiles.open(self._get_path(key), "rb") as file:
            while chunk := await file.read(CHUNK_SIZE):
                yield chunk

    async def delete_file(self, key: str) -> None:
        for path in (self._get_path(key), self._get_partial_path(key)):
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(path)

    def _get_path(self, key: str) -> Path:
        return self.directory / key[:2] / key

    def _get_partial_path(self, key: str) -> Path:
        return self._get_path(f"{key}.partial")
