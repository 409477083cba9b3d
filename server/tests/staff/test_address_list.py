import pytest

from tongban.staff.address_list import parse_address_list


def parse_emails(text):
    return [entry.email for entry in parse_address_list(text)]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("li@a.example\nwu@a.example", id="column"),
        pytest.param("\ufeffli@a.example\r\n\r\n \r\nwu@a.example\r\n", id="bom-crlf-blank-rows"),
        pytest.param("li@a.example, wu@a.example,", id="commas"),
        pytest.param("li@a.example;wu@a.example; ", id="semicolons"),
        pytest.param("li@a.example，wu@a.example；", id="full-width-separators"),
        pytest.param("li@a.example、wu@a.example。", id="chinese-sentence"),
        pytest.param("li@a.example \u3000wu@a.example", id="spaces"),
        pytest.param("li@a.example\twu@a.example\n\t\t", id="row"),
        pytest.param("ＬＩ＠ａ．example\nWu@A.Example", id="full-width-and-upper-case"),
        pytest.param('"li@a.example","wu@a.example"', id="quoted-cells"),
        pytest.param('"li@a.example, wu@a.example"', id="quoted-list"),
        pytest.param("1. li@a.example\n• wu@a.example", id="list-markers"),
        pytest.param("mailto:li@a.example\nwu@a.example\u200b", id="link-and-zero-width-space"),
        pytest.param("Li Na <li@a.example>; 吴敏<wu@a.example>", id="named"),
        pytest.param("Li Na <li@a.example> Wu Min <wu@a.example>", id="named-with-spaces"),
        pytest.param("Li Na\tli@a.example\tDesign\nWu\twu@a.example\t", id="several-columns"),
    ],
)
def test_pasted_formats_give_the_same_addresses(text):
    assert parse_emails(text) == ["li@a.example", "wu@a.example"]


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Li Na <li@a.example>", "Li Na"),
        ('"Li, Na" <li@a.example>', "Li, Na"),
        ("李娜＜li@a.example＞", "李娜"),
        ("'li@a.example' <li@a.example>", None),
        ("<li@a.example>", None),
    ],
)
def test_name_is_read_from_a_named_address(text, expected_name):
    [entry] = parse_address_list(text)

    assert (entry.email, entry.name) == ("li@a.example", expected_name)


@pytest.mark.parametrize(
    "text",
    [
        "Li Na",
        "li@",
        "li@a",
        "li@@a.example",
        "li na@a.example",
        "Li <li@a.example",
        "wu@a.example Li <li@a.example>",
    ],
)
def test_invalid_or_ambiguous_entry_keeps_its_text(text):
    [entry] = parse_address_list(text)

    assert (entry.email, entry.text) == (None, text)


@pytest.mark.parametrize("email", ["o'neil@a.example", "1.li@a.example", "li+hr@a.example"])
def test_punctuation_inside_an_address_is_kept(email):
    assert parse_emails(email) == [email]
