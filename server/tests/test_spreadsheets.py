from datetime import time
from io import BytesIO

import pytest
from openpyxl import load_workbook

from tongban.spreadsheets import Column, Sheet, build_workbook


async def iterate_rows(*rows):
    for row in rows:
        yield row


async def write_and_read_cell(value):
    content = await build_workbook([Sheet("Sheet", [Column("Value")], iterate_rows([value]))])
    return load_workbook(BytesIO(content)).active["A2"]


@pytest.mark.parametrize(
    "text", ["=1+1", "{=1+1}", "007", "https://example.com", "<r>A & B</r>", "预算\n报告 🎉"]
)
async def test_text_stays_text(text):
    cell = await write_and_read_cell(text)

    assert (cell.value, cell.data_type, cell.hyperlink) == (text, "s", None)


@pytest.mark.parametrize("value", [0, 12, 0.5, time(8, 55), None])
async def test_other_values_keep_their_type(value):
    assert (await write_and_read_cell(value)).value == value


async def test_sheets_without_rows_keep_their_names_and_headers():
    sheets = [
        Sheet(name, [Column(f"{name} title")], iterate_rows()) for name in ("Summary", "Daily")
    ]

    workbook = load_workbook(BytesIO(await build_workbook(sheets)))

    assert {sheet.title: list(sheet.values) for sheet in workbook} == {
        "Summary": [("Summary title",)],
        "Daily": [("Daily title",)],
    }
