"""Field-level optimistic concurrency for PATCH routes that accept `expectedValues`."""

from collections.abc import Mapping

from pydantic.alias_generators import to_camel

from tongban.errors import ConflictError, FieldError
from tongban.schemas import RequestModel


def check_expected_values(
    record: object, changes: Mapping[str, object], expected_values: RequestModel | None
) -> None:
    """Raise `ConflictError` if a value of `record` is neither the expected nor the new one."""
    if expected_values is None:
        return
    stale_fields = [
        to_camel(name)
        for name, expected_value in expected_values.get_changes().items()
        if getattr(record, name) not in (expected_value, changes.get(name, expected_value))
    ]
    if stale_fields:
        raise ConflictError(
            "stale_edit",
            f"Stored values differ from expectedValues for fields={stale_fields}",
            field_errors=[
                FieldError(field=field, code="stale_edit", message="The stored value has changed")
                for field in stale_fields
            ],
        )
