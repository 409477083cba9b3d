"""Template fields, and the validation of the values that a request gives them."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, Self
from uuid import uuid4

from pydantic import (
    Field,
    PlainSerializer,
    StringConstraints,
    TypeAdapter,
    ValidationError,
    model_validator,
)
from pydantic_core import PydanticCustomError

from tongban.errors import FieldError, InvalidInputError
from tongban.schemas import BoundedDate, Description, Name, RequestModel

MAX_INTEGER_DIGITS = 15
MAX_DECIMAL_PLACES = 6

FieldValues = dict[str, Any]
# No dot, so that an error path such as `values.amount` names exactly one field.
FieldKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class FieldType(StrEnum):
    TEXT = "text"
    NUMBER = "number"
    DATE_RANGE = "dateRange"
    ATTACHMENT = "attachment"


class TemplateField(RequestModel):
    key: FieldKey = Field(default_factory=lambda: uuid4().hex)
    label: Name
    type: FieldType
    required: bool = False


class DateRange(RequestModel):
    """An inclusive range of dates."""

    start: BoundedDate
    end: BoundedDate

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.end < self.start:
            raise PydanticCustomError("end_before_start", "end should not be before start")
        return self


def format_decimal(number: Decimal) -> str:
    """Return `number` without an exponent, keeping trailing zeros up to `MAX_DECIMAL_PLACES`."""
    decimal_places = min(max(-int(number.as_tuple().exponent), 0), MAX_DECIMAL_PLACES)
    return f"{number:z.{decimal_places}f}"


# Serialized as a string, because JSON parsers read a number as a binary float.
DecimalValue = Annotated[
    Decimal,
    Field(max_digits=MAX_INTEGER_DIGITS + MAX_DECIMAL_PLACES, decimal_places=MAX_DECIMAL_PLACES),
    PlainSerializer(format_decimal),
]

FIELD_LIST_ADAPTER = TypeAdapter(list[TemplateField])
VALUE_ADAPTERS: dict[FieldType, TypeAdapter[Any]] = {
    FieldType.TEXT: TypeAdapter(Description),
    FieldType.NUMBER: TypeAdapter(DecimalValue),
    FieldType.DATE_RANGE: TypeAdapter(DateRange),
    FieldType.ATTACHMENT: TypeAdapter(list[str]),
}


def parse_fields(stored_fields: list[dict[str, Any]]) -> list[TemplateField]:
    return FIELD_LIST_ADAPTER.validate_python(stored_fields)


def get_leave_field(fields: Sequence[TemplateField]) -> TemplateField | None:
    """Return the required date range field, or None unless there is exactly one."""
    candidates = [
        field for field in fields if field.type == FieldType.DATE_RANGE and field.required
    ]
    return candidates[0] if len(candidates) == 1 else None


def select_values(
    fields: Sequence[TemplateField], values: FieldValues, field_type: FieldType
) -> FieldValues:
    """Return the `values` of the fields of `field_type`, in field order."""
    return {
        field.key: values[field.key]
        for field in fields
        if field.type == field_type and field.key in values
    }


def validate_values(fields: Sequence[TemplateField], raw_values: Mapping[str, Any]) -> FieldValues:
    """Return the normalized non-empty values, or raise an error that names each invalid field."""
    known_keys = {field.key for field in fields}
    field_errors = [
        _build_field_error(key, "unknown_field", "The template has no field with this key")
        for key in raw_values
        if key not in known_keys
    ]
    values: FieldValues = {}
    for field in fields:
        raw_value = raw_values.get(field.key)
        if _is_empty(raw_value):
            if field.required:
                field_errors.append(_build_field_error(field.key, "missing", "Field required"))
            continue
        adapter = VALUE_ADAPTERS[field.type]
        try:
            values[field.key] = adapter.dump_python(adapter.validate_python(raw_value), mode="json")
        except ValidationError as error:
            detail = error.errors()[0]
            field_errors.append(_build_field_error(field.key, detail["type"], detail["msg"]))
    if field_errors:
        raise InvalidInputError(
            "invalid_input", "values do not match the template's fields", field_errors=field_errors
        )
    return values


def _is_empty(raw_value: object) -> bool:
    if isinstance(raw_value, str):
        return not raw_value.strip()
    return raw_value is None or raw_value == []


def _build_field_error(key: str, code: str, message: str) -> FieldError:
    return FieldError(field=f"values.{key}", code=code, message=message)
