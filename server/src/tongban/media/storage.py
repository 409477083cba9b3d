from pathlib import Path
from typing import Protocol

import aiofiles.os


class MediaStorage(Protocol):
    async def delete_file(self, key: str) -> None: ...


class DiskMediaStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    async def delete_file(self, key: str) -> None:
        await aiofiles.os.remove(self.directory / key)
