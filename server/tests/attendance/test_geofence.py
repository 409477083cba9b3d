import pytest

from tongban.attendance.geofence import Coordinates, compute_distance_m, is_outside_area


@pytest.mark.parametrize(
    ("origin", "destination", "expected_distance_m"),
    [
        ((31.2304, 121.4737), (31.2304, 121.4737), 0),
        ((31.2304, 121.4737), (31.228458, 121.478223), 481),
        ((0, 179.5), (0, -179.5), 111_195),
        ((90, 0), (-90, 0), 20_015_087),
    ],
)
def test_distance_follows_the_great_circle(origin, destination, expected_distance_m):
    distance_m = compute_distance_m(Coordinates(*origin), Coordinates(*destination))

    assert round(distance_m) == expected_distance_m


@pytest.mark.parametrize(
    ("distance_m", "accuracy_m", "is_outside"),
    [(300, 0, False), (301, 0, True), (340, 40, False), (400, 900, False), (401, 900, True)],
)
def test_accuracy_widens_the_area_by_at_most_100_m(distance_m, accuracy_m, is_outside):
    assert is_outside_area(distance_m=distance_m, radius_m=300, accuracy_m=accuracy_m) == is_outside
