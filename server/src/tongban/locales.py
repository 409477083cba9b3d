from enum import StrEnum


class Locale(StrEnum):
    ZH = "zh"
    EN = "en"


DEFAULT_LOCALE = Locale.ZH
