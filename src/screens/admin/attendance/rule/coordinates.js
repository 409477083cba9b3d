import gcoord from 'gcoord';
import {normalizeNumberText} from '@utils/text';

const MAX_DEGREES = {lat: 90, lng: 180};
const HEMISPHERE_SIGNS = {lat: {N: 1, S: -1}, lng: {E: 1, W: -1}};
const DEGREES_PATTERN = /^([+-]?\d+(?:[.,]\d+)?)\s*°?\s*([NSEW])?$/;
const PAIR_PATTERN = /^([+-]?\d+\.\d+)[\s,;、]+([+-]?\d+\.\d+)$/;

const normalizeText = text => normalizeNumberText(text).toUpperCase();

const parseDegrees = (text, axis) => {
  const [, number, hemisphere] = text.match(DEGREES_PATTERN) ?? [];
  const value = Number(number?.replace(',', '.'));
  const degrees = hemisphere
    ? Math.abs(value) * HEMISPHERE_SIGNS[axis][hemisphere]
    : value;
  return Math.abs(degrees) <= MAX_DEGREES[axis] ? degrees : null;
};

export const isCoordinatePair = text => PAIR_PATTERN.test(normalizeText(text));

/**
 * Returns the degrees of `axis` ('lat' or 'lng') from the form's `texts`, or
 * null. Either text may hold a pasted pair. Maps differ in the order of a pair,
 * so it is accepted only when exactly one of its numbers can be a latitude.
 */
export const parseCoordinate = (texts, axis) => {
  const pairText = [texts.lat, texts.lng].find(isCoordinatePair);
  if (!pairText) {
    return parseDegrees(normalizeText(texts[axis]), axis);
  }
  const [, ...pair] = normalizeText(pairText).match(PAIR_PATTERN);
  const [lat, lng] = pair.sort(
    (first, second) => Math.abs(first) - Math.abs(second),
  );
  const isUnambiguous = Math.abs(lng) > MAX_DEGREES.lat;
  return isUnambiguous ? parseDegrees({lat, lng}[axis], axis) : null;
};

/** `source` is 'wgs84' for GPS, or 'gcj02' for Amap and Tencent maps. */
export const convertToWgs84 = (coordinates, source) => {
  if (source === 'wgs84') {
    return coordinates;
  }
  const [lng, lat] = gcoord.transform(
    [coordinates.lng, coordinates.lat],
    gcoord.GCJ02,
    gcoord.WGS84,
  );
  return {lat, lng};
};

/** Six decimal places resolve about 0.1 m. */
export const formatDegrees = degrees => String(Number(degrees.toFixed(6)));
