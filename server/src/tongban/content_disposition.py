from urllib.parse import quote


def build_content_disposition(file_name: str, *, inline: bool = False) -> str:
    """Return a `Content-Disposition` value with `file_name` percent-encoded as UTF-8."""
    disposition = "inline" if inline else "attachment"
    return f"{disposition}; filename*=UTF-8''{quote(file_name, safe='')}"
