from typing import Annotated

from pydantic import StringConstraints

from tongban.schemas import ResponseModel

MediaKey = Annotated[str, StringConstraints(min_length=1, max_length=64)]
# `set_attachments` checks the count, so that the error has its own code.
AttachmentKeys = list[MediaKey]


class Attachment(ResponseModel):
    """An uploaded file. `size` is in bytes, and only an image has a thumbnail."""

    key: str
    name: str
    size: int
    content_type: str
    is_image: bool
