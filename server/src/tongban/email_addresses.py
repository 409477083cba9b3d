import unicodedata
from typing import Annotated

import email_validator
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

MAX_EMAIL_INPUT_LENGTH = 320

# A self-hosted server may deliver to a private mail domain, such as `corp.local`.
email_validator.SPECIAL_USE_DOMAIN_NAMES.remove("local")
email_validator.SPECIAL_USE_DOMAIN_NAMES.remove("test")


def normalize_email(text: str) -> str:
    """Return `text` as a trimmed, lower-case ASCII address, or raise a `ValueError`."""
    half_width_text = unicodedata.normalize("NFKC", text).strip()
    try:
        address = email_validator.validate_email(
            half_width_text, allow_smtputf8=False, check_deliverability=False
        )
    except email_validator.EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "{reason}", {"reason": str(error)}) from error
    # An e-mail header would decode "=?" as the start of an RFC 2047 encoded word.
    if "=?" in address.local_part:
        raise PydanticCustomError("invalid_email", "The local part contains =?")
    return f"{address.local_part}@{address.ascii_domain}".lower()


EmailAddress = Annotated[
    str,
    Field(max_length=MAX_EMAIL_INPUT_LENGTH, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
