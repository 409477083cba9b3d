// Mirrors the server's geofence.py, so that the distance check works offline.
const EARTH_RADIUS_M = 6371000;
const MAX_ACCURACY_TOLERANCE_M = 100;

const convertToRadians = degrees => (degrees * Math.PI) / 180;

/** Returns the haversine distance between two `{lat, lng}` positions. */
export const computeDistanceM = (origin, destination) => {
  const latDelta = convertToRadians(destination.lat - origin.lat);
  const lngDelta = convertToRadians(destination.lng - origin.lng);
  const haversine =
    Math.sin(latDelta / 2) ** 2 +
    Math.cos(convertToRadians(origin.lat)) *
      Math.cos(convertToRadians(destination.lat)) *
      Math.sin(lngDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
};

export const hasLowAccuracy = position =>
  position.accuracyM > MAX_ACCURACY_TOLERANCE_M;

export const isOutsideArea = (position, rule) =>
  computeDistanceM(position, rule) >
  rule.radiusM + Math.min(position.accuracyM, MAX_ACCURACY_TOLERANCE_M);
