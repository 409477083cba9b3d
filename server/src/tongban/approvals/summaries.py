"""The list summary and the search text that are derived from a request's values."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Any

from tongban.approvals.fields import FieldType, FieldValues, TemplateField, select_values

SUMMARY_FIELD_TYPES = (FieldType.DATE_RANGE, FieldType.NUMBER, FieldType.TEXT)
MAX_SUMMARY_TEXT_LENGTH = 80


def build_summary(fields: Sequence[TemplateField], values: FieldValues) -> list[dict[str, Any]]:
    """Return the first date range, the first number and the first text of `values`."""
    summary = []
    for field_type in SUMMARY_FIELD_TYPES:
        value = next(iter(select_values(fields, values, field_type).values()), None)
        if value is None:
            continue
        if field_type == FieldType.TEXT:
            value = " ".join(value.split())[:MAX_SUMMARY_TEXT_LENGTH]
        summary.append({"type": field_type, "value": value})
    return summary


def build_search_text(title: str, fields: Sequence[TemplateField], values: FieldValues) -> str:
    """Return `title`, the texts, and the numbers with and without digit grouping, in lower case."""
    texts = select_values(fields, values, FieldType.TEXT).values()
    numbers = select_values(fields, values, FieldType.NUMBER).values()
    grouped_numbers = [f"{Decimal(number):,}" for number in numbers]
    return "\n".join([title, *texts, *numbers, *grouped_numbers]).lower()
