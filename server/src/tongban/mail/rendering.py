from collections.abc import Mapping
from typing import NamedTuple

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from tongban.locales import Locale

template_environment = Environment(
    loader=PackageLoader("tongban", package_path="."),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


class RenderedEmail(NamedTuple):
    subject: str
    body: str


def render_email(template: str, locale: Locale, context: Mapping[str, object]) -> RenderedEmail:
    """Render the plain-text file `tongban/<template>.<locale>.txt`.

    The file's output is the body, and it defines the subject with `{% set subject %}`.
    """
    template_file = template_environment.get_template(f"{template}.{locale}.txt")
    template_module = template_file.make_module(dict(context))
    subject = _sanitize_header_text(vars(template_module)["subject"])
    return RenderedEmail(subject, body=str(template_module).strip())


def _sanitize_header_text(text: str) -> str:
    """Remove line breaks, and split `=?` so that no RFC 2047 encoded word is decoded."""
    return " ".join(text.split()).replace("=?", "= ?")
