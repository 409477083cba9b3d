import textwrap


class FakeMailer:
    """Prints each e-mail to the console."""

    async def send_email(self, recipient: str, subject: str, body: str) -> None:
        print(f"E-mail to {recipient}: {subject}\n{textwrap.indent(body, '    ')}", flush=True)
