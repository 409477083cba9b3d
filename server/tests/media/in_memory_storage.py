class InMemoryMediaStorage:
    """A `MediaStorage` that keeps each file's content in `files`, by key."""

    def __init__(self):
        self.files: dict[str, bytes] = {}

    async def write_file(self, key, chunks):
        self.files[key] = b"".join([chunk async for chunk in chunks])

    async def get_file_size(self, key):
        if key not in self.files:
            raise FileNotFoundError(key)
        return len(self.files[key])

    async def read_file(self, key):
        yield self.files[key]

    async def delete_file(self, key):
        self.files.pop(key, None)
