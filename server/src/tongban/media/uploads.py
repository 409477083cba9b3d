"""Parsing and validation of a multipart upload."""

import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import BinaryIO

from python_multipart.exceptions import FormParserError
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect, Request

from tongban.errors import InvalidInputError, PayloadTooLargeError

FILE_PART_NAME = "file"
MAX_FILE_SIZE = 20 * 2**20
MAX_FILE_NAME_LENGTH = 255
MAX_TEXT_PART_COUNT = 4
DEFAULT_CONTENT_TYPE = "application/octet-stream"

CONTENT_TYPE_PATTERN = re.compile(r"[\w.+-]{1,100}/[\w.+-]{1,100}", re.ASCII)
FILE_NAME_PATTERN = re.compile(rf"[^\x00-\x1f\ud800-\udfff]{{1,{MAX_FILE_NAME_LENGTH}}}")

# The route declares no body parameter, because FastAPI would read it before authentication.
OPENAPI_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": [FILE_PART_NAME],
                "properties": {FILE_PART_NAME: {"type": "string", "format": "binary"}},
            }
        }
    },
}


@dataclass(frozen=True)
class Upload:
    file: BinaryIO
    name: str
    size: int
    content_type: str


@asynccontextmanager
async def receive_upload(request: Request) -> AsyncIterator[Upload]:
    """Yield the part `file`. Starlette keeps at most 1 MiB of it in memory."""
    try:
        form = await request.form(max_files=1, max_fields=MAX_TEXT_PART_COUNT)
    except (FormParserError, ClientDisconnect, UnicodeError) as error:
        raise InvalidInputError("invalid_input", "The multipart body is malformed") from error
    try:
        yield await _validate_part(form.get(FILE_PART_NAME))
    finally:
        await form.close()


async def _validate_part(part: UploadFile | str | None) -> Upload:
    if not isinstance(part, UploadFile):
        raise InvalidInputError("invalid_input", "Expected a file part", field=FILE_PART_NAME)
    # Starlette rewinds only a part that ends with a boundary, so a truncated one reads as empty.
    if not part.size or not await part.read(1):
        raise InvalidInputError(
            "empty_file", "The file is empty or truncated", field=FILE_PART_NAME
        )
    if part.size > MAX_FILE_SIZE:
        raise PayloadTooLargeError(
            "payload_too_large", f"size={part.size} exceeds the limit of {MAX_FILE_SIZE} bytes"
        )
    await part.seek(0)
    return Upload(
        part.file,
        _parse_file_name(part.filename or ""),
        part.size,
        _parse_content_type(part.content_type or ""),
    )


def _parse_file_name(client_path: str) -> str:
    name = re.split(r"[/\\]", client_path)[-1].strip()
    if not FILE_NAME_PATTERN.fullmatch(name):
        raise InvalidInputError(
            "invalid_file_name",
            f"Expected a filename of 1 to {MAX_FILE_NAME_LENGTH} printable characters",
            field=FILE_PART_NAME,
        )
    return name


def _parse_content_type(header_value: str) -> str:
    content_type = header_value.partition(";")[0].strip().lower()
    return content_type if CONTENT_TYPE_PATTERN.fullmatch(content_type) else DEFAULT_CONTENT_TYPE
