from datetime import date, timedelta

import pytest

from tongban.projects.progress import build_burn_up, compute_forecast, compute_progress_percent

TODAY = date(2027, 3, 10)


def get_date(day_offset):
    return TODAY + timedelta(days=day_offset)


@pytest.mark.parametrize(
    ("done_count", "task_count", "expected_percent"),
    [(0, 0, 0), (1, 4, 25), (58, 200, 29), (199, 200, 99), (200, 200, 100)],
)
def test_progress_rounds_down(done_count, task_count, expected_percent):
    assert compute_progress_percent(done_count, task_count) == expected_percent


def test_burn_up_accumulates_counts():
    points = build_burn_up({get_date(-2): 3, TODAY: 1}, {get_date(-1): 2}, TODAY)

    counts = [(point.task_count, point.done_count) for point in points]
    assert counts == [(0, 0)] * 4 + [(3, 0), (3, 2), (4, 2)]


@pytest.mark.parametrize("age_days", [30, 31, 89, 1000])
def test_burn_up_spans_long_history_in_at_most_31_points(age_days):
    points = build_burn_up({get_date(-age_days): 1}, {}, TODAY)

    assert len(points) <= 31
    assert points[0].date <= get_date(-age_days) < points[1].date
    assert points[-1].date == TODAY


@pytest.mark.parametrize(
    ("due_date", "expected_status", "expected_delay_days"),
    [(get_date(20), "onTrack", None), (get_date(17), "atRisk", 3), (None, "noDueDate", None)],
)
def test_forecast_compares_completion_date_with_due_date(
    due_date, expected_status, expected_delay_days
):
    forecast = compute_forecast({get_date(-60): 24}, {get_date(-5): 14}, TODAY, due_date)

    assert forecast.completion_date == get_date(20)
    assert (forecast.status, forecast.delay_days) == (expected_status, expected_delay_days)


def test_forecast_ignores_completions_before_last_28_days():
    completed_counts = {get_date(-28): 50, get_date(-27): 4}

    forecast = compute_forecast({get_date(-60): 55}, completed_counts, TODAY, None)

    assert forecast.completion_date == get_date(7)


def test_forecast_of_recent_project_divides_by_its_age():
    forecast = compute_forecast({get_date(-9): 15}, {get_date(-1): 10}, TODAY, None)

    assert forecast.completion_date == get_date(5)


@pytest.mark.parametrize(
    ("created_counts", "completed_counts"),
    [({}, {}), ({get_date(-5): 20}, {TODAY: 10}), ({get_date(-60): 20}, {TODAY: 2})],
    ids=["no tasks", "under 7 days", "under 3 completions"],
)
def test_insufficient_history_gives_no_date(created_counts, completed_counts):
    forecast = compute_forecast(created_counts, completed_counts, TODAY, get_date(30))

    assert (forecast.status, forecast.completion_date) == ("insufficientHistory", None)


def test_forecast_is_complete_when_every_task_is_done():
    assert compute_forecast({TODAY: 1}, {TODAY: 1}, TODAY, None).status == "complete"
