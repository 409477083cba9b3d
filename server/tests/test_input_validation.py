from typing import Any

import pytest
from pydantic import ValidationError

from tests.support.responses import get_error, get_field_errors
from tongban.app import MAX_REQUEST_BODY_BYTES
from tongban.schemas import BoundedDate, BoundedDatetime, Name, RequestModel

JSON_HEADERS = {"Content-Type": "application/json"}


class ExampleRequest(RequestModel):
    name: Name | None = None
    values: dict[str, Any] | None = None
    number: float | None = None
    due_date: BoundedDate | None = None
    sent_at: BoundedDatetime | None = None


@pytest.fixture
async def client(create_user, create_client):
    return await create_client(await create_user())


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"values": {"reason": ["a\x00"]}}, "invalid_character"),
        ({"values": {"\ud800": 1}}, "invalid_character"),
        ({"values": {"amount": float("nan")}}, "finite_number"),
        ({"values": {"amounts": [0] * 200_000}}, "too_long"),
        ({"number": "Infinity"}, "finite_number"),
        ({"dueDate": "9999-12-31"}, "date_out_of_range"),
        ({"sentAt": "0001-01-01T00:00:00+08:00"}, "date_out_of_range"),
        ({"sentAt": "2027-03-10T09:00:00"}, "timezone_aware"),
    ],
)
def test_unstorable_value_is_rejected(body, expected_code):
    with pytest.raises(ValidationError) as error_info:
        ExampleRequest.model_validate(body)

    assert [detail["type"] for detail in error_info.value.errors()] == [expected_code]


def test_name_length_counts_code_points_after_trimming():
    assert ExampleRequest(name=f" {'😀' * 100} ").name == "😀" * 100


@pytest.mark.parametrize("escape_sequence", [r"\u0000", r"\ud800"])
async def test_nul_or_surrogate_in_a_body_gets_a_field_error(client, escape_sequence):
    body = f'{{"name": "a{escape_sequence}"}}'

    response = await client.patch("/me", content=body, headers=JSON_HEADERS)

    assert get_field_errors(response) == {"name": "invalid_character"}


async def test_nul_in_a_query_parameter_gets_a_field_error(client):
    assert get_field_errors(await client.get("/me?query=a%00")) == {"query": "invalid_character"}


async def test_malformed_json_gets_422(client):
    response = await client.patch("/me", content='{"name":', headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_input")


async def test_unknown_path_uses_the_error_format(client):
    assert get_error(await client.get("/missing")) == (404, "not_found")


async def test_oversized_body_gets_413_before_it_is_read_to_the_end(client):
    chunk = b" " * 2**20
    chunks = iter([chunk] * (2 * MAX_REQUEST_BODY_BYTES // len(chunk)))

    async def stream_body():
        for body_chunk in chunks:
            yield body_chunk

    response = await client.patch("/me", content=stream_body(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")
    assert next(chunks, None) is not None
