"""Progress, burn-up and forecast calculations."""

import math
from bisect import bisect_left
from collections import Counter
from collections.abc import Mapping
from datetime import date, timedelta
from itertools import accumulate

from tongban.projects.schemas import BurnUpPoint, Forecast, ForecastStatus

MIN_BURN_UP_DAYS = 6
MAX_BURN_UP_INTERVALS = 30

FORECAST_WINDOW_DAYS = 28
MIN_FORECAST_HISTORY_DAYS = 7
MIN_FORECAST_COMPLETIONS = 3

CountsByDate = Mapping[date, int]


def compute_progress_percent(done_count: int, task_count: int) -> int:
    """Round down, so that 100 means that every task is done."""
    return done_count * 100 // task_count if task_count else 0


def build_burn_up(
    created_counts: CountsByDate, completed_counts: CountsByDate, today: date
) -> list[BurnUpPoint]:
    """Return cumulative counts at evenly spaced dates, from the first creation to `today`."""
    if not created_counts:
        return []
    day_count = max((today - min(created_counts)).days, MIN_BURN_UP_DAYS)
    interval_days = math.ceil(day_count / MAX_BURN_UP_INTERVALS)
    interval_count = math.ceil(day_count / interval_days)
    point_dates = [
        today - timedelta(days=index * interval_days) for index in range(interval_count, -1, -1)
    ]
    task_counts = _accumulate_counts(created_counts, point_dates)
    done_counts = _accumulate_counts(completed_counts, point_dates)
    return [
        BurnUpPoint(date=point_date, task_count=task_counts[index], done_count=done_counts[index])
        for index, point_date in enumerate(point_dates)
    ]


def compute_forecast(
    created_counts: CountsByDate,
    completed_counts: CountsByDate,
    today: date,
    due_date: date | None,
) -> Forecast:
    """Extrapolate the completions of the last 28 days, or of the project's shorter history."""
    if not created_counts:
        return Forecast(status=ForecastStatus.INSUFFICIENT_HISTORY)
    open_count = sum(created_counts.values()) - sum(completed_counts.values())
    if open_count <= 0:
        return Forecast(status=ForecastStatus.COMPLETE)

    window_days = min((today - min(created_counts)).days + 1, FORECAST_WINDOW_DAYS)
    window_start = today - timedelta(days=window_days - 1)
    completion_count = sum(
        count for day, count in completed_counts.items() if window_start <= day <= today
    )
    if window_days < MIN_FORECAST_HISTORY_DAYS or completion_count < MIN_FORECAST_COMPLETIONS:
        return Forecast(status=ForecastStatus.INSUFFICIENT_HISTORY)

    completion_date = today + timedelta(days=math.ceil(open_count * window_days / completion_count))
    if due_date is None:
        return Forecast(status=ForecastStatus.NO_DUE_DATE, completion_date=completion_date)
    if completion_date <= due_date:
        return Forecast(status=ForecastStatus.ON_TRACK, completion_date=completion_date)
    return Forecast(
        status=ForecastStatus.AT_RISK,
        completion_date=completion_date,
        delay_days=(completion_date - due_date).days,
    )


def _accumulate_counts(counts: CountsByDate, sorted_dates: list[date]) -> list[int]:
    """Return the sum of `counts` up to and including each of `sorted_dates`."""
    interval_counts: Counter[int] = Counter()
    for day, count in counts.items():
        interval_counts[bisect_left(sorted_dates, day)] += count
    return list(accumulate(interval_counts[index] for index in range(len(sorted_dates))))
