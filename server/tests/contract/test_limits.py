"""Each limit on text, lists and request bodies accepts its maximum and rejects one more."""

import pytest

from tests.support.responses import get_field_errors

MEBIBYTE = 2**20

TEXT_LIMITS = [
    ("PATCH /me", "name", 100),
    ("POST /departments", "name", 100),
    ("POST /projects", "name", 100),
    ("POST /projects", "description", 10_000),
    ("PATCH /projects/{project_id}", "name", 100),
    ("PATCH /projects/{project_id}", "description", 10_000),
    ("POST /tasks", "title", 100),
    ("POST /tasks", "description", 10_000),
    ("PATCH /tasks/{task_id}", "title", 100),
    ("PATCH /tasks/{task_id}", "description", 10_000),
    ("POST /tasks/{task_id}/checklist-items", "text", 100),
    ("POST /tasks/{parent_id}/comments", "text", 2_000),
    ("POST /templates", "name", 100),
    ("POST /requests/{parent_id}/comments", "text", 2_000),
    ("POST /attendance", "remark", 2_000),
]

LIST_LIMITS = [
    ("POST /tasks/bulk-create", "tasks", 200, lambda index, _ids: {"title": f"Task {index}"}),
    ("POST /invitations", "emails", 500, lambda index, _ids: f"new{index}@test.example"),
    ("POST /templates", "fields", 30, lambda index, _ids: {"label": f"{index}", "type": "text"}),
    (
        "POST /templates",
        "steps",
        10,
        lambda index, ids: {"order": index + 1, "approverId": ids["admin"]},
    ),
]


@pytest.fixture
def send_as_admin(scenario, roll_back_changes):
    async def send_as_admin(operation_label, field, value):
        async with roll_back_changes(http_method=operation_label.split()[0]):
            return await scenario.send_example("admin", operation_label, **{field: value})

    return send_as_admin


async def test_text_length_limits(send_as_admin, subtests):
    for operation_label, field, max_length in TEXT_LIMITS:
        longest_response = await send_as_admin(operation_label, field, "𠮷" * max_length)
        excess_response = await send_as_admin(operation_label, field, "a" * (max_length + 1))

        with subtests.test(operation_label, field=field):
            assert longest_response.is_success
            assert get_field_errors(excess_response) == {field: "string_too_long"}


async def test_nul_is_rejected_in_each_text_field(send_as_admin, subtests):
    for operation_label, field, _max_length in TEXT_LIMITS:
        response = await send_as_admin(operation_label, field, "a\x00")

        with subtests.test(operation_label, field=field):
            assert get_field_errors(response) == {field: "invalid_character"}


async def test_list_length_limits(scenario, send_as_admin, subtests):
    for operation_label, field, max_length, build_item in LIST_LIMITS:
        items = [build_item(index, scenario.ids) for index in range(max_length + 1)]

        longest_response = await send_as_admin(operation_label, field, items[:max_length])
        excess_response = await send_as_admin(operation_label, field, items)

        with subtests.test(operation_label, field=field):
            assert longest_response.is_success
            assert get_field_errors(excess_response) == {field: "too_long"}


@pytest.mark.parametrize(
    ("url", "content_type"),
    [("/media", "multipart/form-data; boundary=x"), ("/tasks", "application/json")],
)
@pytest.mark.parametrize(
    ("length_headers", "max_read_mebibytes"),
    [({"Content-Length": str(100 * MEBIBYTE)}, 0), ({}, 21)],
    ids=["declared_length", "chunked"],
)
async def test_oversized_body_is_rejected_without_being_read_whole(
    uploader_client, url, content_type, length_headers, max_read_mebibytes
):
    read_mebibytes = 0

    async def stream_body():
        nonlocal read_mebibytes
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        while read_mebibytes < 100:
            read_mebibytes += 1
            yield b"a" * MEBIBYTE

    response = await uploader_client.post(
        url, content=stream_body(), headers={"Content-Type": content_type, **length_headers}
    )

    assert response.status_code == 413
    assert read_mebibytes <= max_read_mebibytes
