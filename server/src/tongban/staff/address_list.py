"""A parser of address lists as people paste them from spreadsheets, mail clients and chats."""

import re
import unicodedata
from dataclasses import dataclass

from tongban.email_addresses import MAX_EMAIL_INPUT_LENGTH, normalize_email
from tongban.schemas import MAX_NAME_LENGTH

MAX_ENTRY_LENGTH = MAX_EMAIL_INPUT_LENGTH + MAX_NAME_LENGTH

ZERO_WIDTH_PATTERN = re.compile("[\u200b-\u200f\u202a-\u202e\u2060\ufeff]")
LIST_MARKER_PATTERN = re.compile(r"^\s*(?:[•·]|[-*]\s|\d+[.)]\s|\d+、)")
# A separator inside double quotes belongs to a name, as in `"Lin, Mei" <lin@example.com>`.
ENTRY_PATTERN = re.compile(r'(?:"[^"]*" *<|[^,;、|])+')
NAMED_ADDRESS_PATTERN = re.compile(r"(?P<name>[^<>]*)<(?P<address>[^<>]*)>")
SURROUNDING_CHARACTERS = " \t\"'“”‘’"
SENTENCE_END_CHARACTERS = ".。"


@dataclass(frozen=True, slots=True)
class AddressEntry:
    """One entry of a list. `email` is normalized, and None when `text` is not an address."""

    text: str
    email: str | None = None
    name: str | None = None


def parse_address_list(text: str) -> list[AddressEntry]:
    entries: list[AddressEntry] = []
    for line in _normalize_characters(text).splitlines():
        entries.extend(_parse_line(LIST_MARKER_PATTERN.sub("", line)))
    return entries


def parse_address_entry(text: str) -> AddressEntry:
    """Parse `address` or `Name <address>`."""
    entry_text = _normalize_characters(text).strip().rstrip(SENTENCE_END_CHARACTERS)
    if len(entry_text) > MAX_ENTRY_LENGTH:
        return AddressEntry(text)
    match = NAMED_ADDRESS_PATTERN.fullmatch(entry_text.strip(SURROUNDING_CHARACTERS))
    name, address = match.groups() if match else ("", entry_text)
    try:
        email = normalize_email(address.strip(SURROUNDING_CHARACTERS).removeprefix("mailto:"))
    except ValueError:
        return AddressEntry(text)
    name = " ".join(name.strip(SURROUNDING_CHARACTERS).split())
    if "@" in name:
        # Mail clients repeat the address as the name. Another address there would be lost.
        return AddressEntry(text, email if name.lower() == email else None)
    return AddressEntry(text, email, name[:MAX_NAME_LENGTH] or None)


def _normalize_characters(text: str) -> str:
    return ZERO_WIDTH_PATTERN.sub("", unicodedata.normalize("NFKC", text))


def _parse_line(line: str) -> list[AddressEntry]:
    # In a spreadsheet row with an address, the cells without one are other columns.
    cells = [cell for cell in line.split("\t") if "@" in cell] or [line]
    return [
        parse_address_entry(entry_text)
        for cell in cells
        for separated_text in ENTRY_PATTERN.findall(cell)
        for entry_text in _split_adjacent_entries(" ".join(separated_text.split()))
        if entry_text.strip(SURROUNDING_CHARACTERS + SENTENCE_END_CHARACTERS)
    ]


def _split_adjacent_entries(text: str) -> list[str]:
    """Split entries that only spaces separate.

    `lin mei@example.com` stays one invalid entry: its first word could be a name or a part of
    a mistyped address.
    """
    words = text.split()
    if "<" not in text and all("@" in word for word in words):
        return words
    return re.split("(?<=>) ", text)
