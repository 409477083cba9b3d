from dataclasses import dataclass
from enum import StrEnum


class Locale(StrEnum):
    ZH = "zh"
    EN = "en"


DEFAULT_LOCALE = Locale.ZH


@dataclass(frozen=True)
class Label:
    """A text in each language."""

    en: str
    zh: str

    def get_text(self, locale: Locale) -> str:
        return self.zh if locale == Locale.ZH else self.en
