from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_000
MAX_ACCURACY_TOLERANCE_M = 100


class Coordinates(NamedTuple):
    """A WGS-84 position in degrees."""

    lat: float
    lng: float


def compute_distance_m(origin: Coordinates, destination: Coordinates) -> float:
    """Return the great-circle distance by the haversine formula."""
    lat_term = sin(radians(destination.lat - origin.lat) / 2) ** 2
    lng_term = sin(radians(destination.lng - origin.lng) / 2) ** 2
    haversine = lat_term + cos(radians(origin.lat)) * cos(radians(destination.lat)) * lng_term
    # Rounding can take `haversine` above 1 for antipodal points.
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1)))


def is_outside_area(*, distance_m: float, radius_m: int, accuracy_m: float) -> bool:
    return distance_m > radius_m + min(accuracy_m, MAX_ACCURACY_TOLERANCE_M)
