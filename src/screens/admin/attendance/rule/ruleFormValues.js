import {t} from 'i18next';
import {array, object, ref, string} from 'yup';
import {buildMessage} from '@utils/validation';
import {
  convertToWgs84,
  formatDegrees,
  isCoordinatePair,
  parseCoordinate,
} from './coordinates';

const RADIUS_LIMITS = {min: 10, max: 50000};
const DEFAULT_RULE = {
  workStart: '09:00',
  workEnd: '18:00',
  workdays: [1, 2, 3, 4, 5],
  radiusM: 300,
};

/** Accepts full-width digits, a thousands separator and a trailing unit. */
const parseRadius = text => {
  const [, digits] =
    text.normalize('NFKC').match(/^\s*(\d+(?:,\d{3})?)\s*[m米]?\s*$/i) ?? [];
  return Number(digits?.replace(',', ''));
};

const buildCoordinateSchema = axis =>
  string().test('coordinate', (text = '', {parent, createError}) => {
    const {lat = '', lng = ''} = parent;
    const errorName = isCoordinatePair(text) ? 'ambiguousPair' : axis;
    return (
      parseCoordinate({lat, lng}, axis) !== null ||
      createError({message: t(`attendance.rule.errors.${errorName}`)})
    );
  });

export const RULE_SCHEMA = object({
  workEnd: string().notOneOf(
    [ref('workStart')],
    buildMessage('errors.work_hours_equal'),
  ),
  workdays: array().min(1, buildMessage('attendance.rule.errors.workdays')),
  lat: buildCoordinateSchema('lat'),
  lng: buildCoordinateSchema('lng'),
  radiusM: string().test(
    'range',
    buildMessage('attendance.rule.errors.radius', RADIUS_LIMITS),
    (text = '') => {
      const radiusM = parseRadius(text);
      return radiusM >= RADIUS_LIMITS.min && radiusM <= RADIUS_LIMITS.max;
    },
  ),
});

export const buildCoordinateValues = position => ({
  lat: position ? formatDegrees(position.lat) : '',
  lng: position ? formatDegrees(position.lng) : '',
  coordinateSource: 'wgs84',
});

/** @param {import('@api/generated/schema').AttendanceRuleResponse | null} rule */
export const buildRuleValues = (rule, timezone) => {
  const {workStart, workEnd, workdays, radiusM} = rule ?? DEFAULT_RULE;
  return {
    workStart,
    workEnd,
    workdays,
    timezone,
    radiusM: String(radiusM),
    ...buildCoordinateValues(rule),
  };
};

/** @returns {import('@api/generated/schema').AttendanceRuleRequest} */
export const buildRuleBody = ({coordinateSource, ...values}) => {
  const coordinates = {
    lat: parseCoordinate(values, 'lat'),
    lng: parseCoordinate(values, 'lng'),
  };
  return {
    ...values,
    ...convertToWgs84(coordinates, coordinateSource),
    radiusM: parseRadius(values.radiusM),
  };
};
