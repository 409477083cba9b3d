"""Base classes and field types of the API's request and response models."""

import math
import re
from datetime import date
from functools import cache
from typing import Annotated, Any, TypeVar
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MAX_NAME_LENGTH = 100
MAX_DESCRIPTION_LENGTH = 10_000
MAX_COMMENT_LENGTH = 2_000
MIN_YEAR = 1970
MAX_YEAR = 2199
# Far above any valid request; it bounds the time that validation blocks the event loop.
MAX_JSON_VALUE_COUNT = 100_000

NUL_OR_SURROGATE_PATTERN = re.compile(r"[\x00\ud800-\udfff]")

DateT = TypeVar("DateT", bound=date)


def reject_unstorable_values(json_value: object) -> None:
    """Reject NUL, lone surrogates, NaN and infinity at any depth of `json_value`."""
    stack = [json_value]
    for _ in range(MAX_JSON_VALUE_COUNT):
        value = stack.pop()
        if isinstance(value, str) and NUL_OR_SURROGATE_PATTERN.search(value):
            raise PydanticCustomError("invalid_character", "Text contains NUL or a lone surrogate")
        if isinstance(value, float) and not math.isfinite(value):
            raise PydanticCustomError("finite_number", "Input should be a finite number")
        if isinstance(value, dict):
            stack.extend([*value.keys(), *value.values()])
        elif isinstance(value, list):
            stack.extend(value)
        if not stack:
            return
    raise PydanticCustomError("too_long", "Input has too many nested values")


class CamelCaseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class ResponseModel(CamelCaseModel):
    """Base class of response bodies; validates from ORM entities, rows and dicts."""

    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


class RequestModel(CamelCaseModel):
    """Base class of request bodies and of query parameter models."""

    model_config = ConfigDict(allow_inf_nan=False)

    @field_validator("*", mode="before")
    @classmethod
    def check_value_is_storable(cls, value: object) -> object:
        reject_unstorable_values(value)
        return value

    def get_changes(self) -> dict[str, Any]:
        """Return the fields that the client sent, by attribute name, without `expected_values`."""
        return self.model_dump(exclude_unset=True, exclude={"expected_values"})


def check_year_range(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError(
            "date_out_of_range",
            "Year should be between {min_year} and {max_year}",
            {"min_year": MIN_YEAR, "max_year": MAX_YEAR},
        )
    return value


@cache
def get_timezone_names() -> frozenset[str]:
    return frozenset(available_timezones() - {"localtime", "Factory"})


def check_timezone_name(timezone: str) -> str:
    if timezone not in get_timezone_names():
        raise PydanticCustomError("invalid_timezone", "Input should be an IANA timezone name")
    return timezone


# The default of a PATCH field that may be omitted but not null. Read it through `get_changes`.
OMITTED: Any = Field(default_factory=lambda: None)

Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH)
]
Description = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_DESCRIPTION_LENGTH)
]
Remark = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_COMMENT_LENGTH)]
CommentText = Annotated[Remark, StringConstraints(min_length=1)]
SearchText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH)]
BoundedDate = Annotated[date, AfterValidator(check_year_range)]
BoundedDatetime = Annotated[AwareDatetime, AfterValidator(check_year_range)]
TimezoneName = Annotated[str, AfterValidator(check_timezone_name)]
