import re
import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, SecretStr

from tongban.accounts.models import Role
from tongban.companies.schemas import CompanyResponse
from tongban.email_addresses import EmailAddress
from tongban.locales import Locale
from tongban.schemas import OMITTED, Name, RequestModel, ResponseModel

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_CODE_INPUT_LENGTH = 32

CODE_SEPARATOR_PATTERN = re.compile(r"[\s-]")


def normalize_code(text: str) -> str:
    return CODE_SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", text))


Password = Annotated[SecretStr, Field(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, Field(min_length=MIN_PASSWORD_LENGTH)]
Code = Annotated[str, Field(max_length=MAX_CODE_INPUT_LENGTH), AfterValidator(normalize_code)]


class UserSummary(ResponseModel):
    """A person, as embedded in other responses."""

    id: UUID
    name: str
    active: bool


class PasswordSignIn(RequestModel):
    email: EmailAddress
    password: Password


class CodeRequest(RequestModel):
    """`locale` is the language of the e-mail to an address that has no account."""

    email: EmailAddress
    locale: Locale | None = None


class CodeRequestResponse(ResponseModel):
    expires_in_seconds: int


class CodeSignIn(RequestModel):
    """`locale` becomes the user's language on the first sign-in."""

    email: EmailAddress
    code: Code
    locale: Locale | None = None


class ProfileUpdate(RequestModel):
    """Replacing a password requires `currentPassword`, except right after a code sign-in."""

    name: Name = OMITTED
    locale: Locale = OMITTED
    password: NewPassword = OMITTED
    current_password: Password | None = None


class ProfileResponse(ResponseModel):
    id: UUID
    email: str
    name: str
    role: Role
    locale: Locale
    active: bool
    department_id: UUID | None
    department_name: str | None
    has_password: bool
    needs_profile: bool
    company_id: UUID | None
    company: CompanyResponse | None


class SignInResponse(ResponseModel):
    token: str
    user: ProfileResponse
