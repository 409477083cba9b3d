"""XLSX workbooks and their download response."""

from collections.abc import AsyncIterable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from http import HTTPStatus
from io import BytesIO
from typing import Any

from fastapi import Response
from xlsxwriter import Workbook
from xlsxwriter.worksheet import Worksheet

from tongban.content_disposition import build_content_disposition

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
OPENAPI_SPREADSHEET_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {XLSX_MEDIA_TYPE: {}}}
}

NUMBER_FORMATS = {date: "yyyy-mm-dd", time: "hh:mm", datetime: "yyyy-mm-dd hh:mm"}
HEADER_FORMAT = {"bold": True, "font_color": "#FFFFFF", "bg_color": "#006EC2"}

CellValue = str | int | float | date | time | datetime | None


@dataclass(frozen=True)
class Column:
    title: str
    width: int = 14


@dataclass(frozen=True)
class Sheet:
    name: str
    columns: Sequence[Column]
    rows: AsyncIterable[Sequence[CellValue]]


class SpreadsheetResponse(Response):
    """An XLSX download. Its route also declares `OPENAPI_SPREADSHEET_RESPONSES`.

    A `media_type` class attribute would make FastAPI document the route's errors as XLSX too.
    """

    # FastAPI reads the default of `status_code` for the OpenAPI document.
    def __init__(self, content: bytes, file_name: str, status_code: int = HTTPStatus.OK) -> None:
        headers = {
            "Content-Disposition": build_content_disposition(file_name),
            "X-Content-Type-Options": "nosniff",
        }
        super().__init__(content, status_code, headers, XLSX_MEDIA_TYPE)


async def build_workbook(sheets: Iterable[Sheet]) -> bytes:
    """Return an XLSX file. This is CPU-bound, so a route calls `export_workbook` instead.

    An aware datetime is written as the local time of its own timezone.
    """
    output = BytesIO()
    with Workbook(output, {"constant_memory": True, "remove_timezone": True}) as workbook:
        for sheet in sheets:
            await _write_sheet(workbook, sheet)
    return output.getvalue()


async def _write_sheet(workbook: Workbook, sheet: Sheet) -> None:
    worksheet = workbook.add_worksheet(sheet.name)
    header_format = workbook.add_format(HEADER_FORMAT)
    cell_formats: dict[type, object] = {
        value_type: workbook.add_format({"num_format": number_format, "align": "left"})
        for value_type, number_format in NUMBER_FORMATS.items()
    }
    for column_index, column in enumerate(sheet.columns):
        worksheet.set_column(column_index, column_index, column.width)
        worksheet.write_string(0, column_index, column.title, header_format)

    row_index = 0
    async for row in sheet.rows:
        row_index += 1
        for column_index, value in enumerate(row):
            if isinstance(value, str):
                _write_text(worksheet, row_index, column_index, value)
            else:
                worksheet.write(row_index, column_index, value, cell_formats.get(type(value)))
    worksheet.freeze_panes(1, 0)
    worksheet.autofilter(0, 0, row_index, len(sheet.columns) - 1)


def _write_text(worksheet: Worksheet, row_index: int, column_index: int, text: str) -> None:
    """Write `text` as a string cell; `Worksheet.write` would turn it into a formula or a link."""
    if text.startswith("<r>") and text.endswith("</r>"):
        # XlsxWriter takes such a string for rich-text XML and skips escaping, unlike for fragments.
        worksheet.write_rich_string(row_index, column_index, text[0], text[1], text[2:])
    else:
        worksheet.write_string(row_index, column_index, text)
