import pytest

from tongban.approvals.fields import TemplateField, validate_values
from tongban.errors import InvalidInputError

ONE_DAY_RANGE = {"start": "2027-03-12", "end": "2027-03-12"}


def validate_value(field_type, value, *, required=True):
    field = TemplateField(key="field", label="Field", type=field_type, required=required)
    return validate_values([field], {"field": value})


@pytest.mark.parametrize(
    ("field_type", "value", "expected"),
    [
        ("text", "  回家过年\n", "回家过年"),
        ("number", 0, "0"),
        ("number", "-0", "0"),
        ("number", -12, "-12"),
        ("number", "1e3", "1000"),
        ("number", "1.500000000", "1.500000"),
        ("number", "999999999999999.999999", "999999999999999.999999"),
        ("dateRange", ONE_DAY_RANGE, ONE_DAY_RANGE),
    ],
)
def test_valid_value_is_normalized(field_type, value, expected):
    assert validate_value(field_type, value) == {"field": expected}


@pytest.mark.parametrize("value", [None, "", " \n", []])
def test_empty_optional_value_is_omitted(value):
    assert validate_value("text", value, required=False) == {}


@pytest.mark.parametrize(
    ("field_type", "value", "expected_code"),
    [
        ("text", "   ", "missing"),
        ("text", 5, "string_type"),
        pytest.param("text", "x" * 10_001, "string_too_long", id="text-too-long"),
        ("number", True, "decimal_type"),
        ("number", "1,28", "decimal_parsing"),
        ("number", "NaN", "finite_number"),
        ("number", "1e15", "decimal_whole_digits"),
        ("number", "1e999999999", "decimal_max_digits"),
        ("number", "0.1234567", "decimal_max_places"),
        ("dateRange", "2027-03-12", "model_type"),
        ("dateRange", {"start": "2027-03-12"}, "missing"),
        ("dateRange", ONE_DAY_RANGE | {"end": "9999-01-01"}, "date_out_of_range"),
        ("attachment", [], "missing"),
        ("attachment", "key", "list_type"),
    ],
)
def test_invalid_value_names_its_field(field_type, value, expected_code):
    with pytest.raises(InvalidInputError) as error_info:
        validate_value(field_type, value)

    [field_error] = error_info.value.field_errors
    assert (field_error.field, field_error.code) == ("values.field", expected_code)
