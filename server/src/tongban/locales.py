from enum import StrEnum


class Locale(StrEnum):
    ZH = "zh"
    EN = "en"
