"""The time of a record, from the server's clock and the upload delay that the device reports."""

from datetime import datetime, timedelta

from tongban.errors import InvalidInputError

MAX_UNFLAGGED_UPLOAD_DELAY = timedelta(minutes=2)
MAX_UPLOAD_DELAY = timedelta(days=31)


def compute_record_time(
    *, received_at: datetime, captured_at: datetime | None, sent_at: datetime | None
) -> datetime:
    """Return `received_at - (sent_at - captured_at)`, never later than `received_at`.

    `captured_at` and `sent_at` both come from the device clock, so its offset cancels out.
    """
    if captured_at is None or sent_at is None:
        return received_at
    upload_delay = max(sent_at - captured_at, timedelta())
    if upload_delay > MAX_UPLOAD_DELAY:
        raise InvalidInputError(
            "capture_too_old",
            f"sentAt - capturedAt is {upload_delay}, expected at most {MAX_UPLOAD_DELAY}",
            field="capturedAt",
        )
    return received_at - upload_delay
