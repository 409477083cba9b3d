class InMemoryMediaStorage:
    def __init__(self):
        self.contents_by_key = {}

    async def delete_file(self, key):
        del self.contents_by_key[key]
