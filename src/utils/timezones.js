import {moment} from './dates';
import {matchesQuery} from './text';

const CITIES_KEY = 'timezones.cities';

const getCityName = timezone => timezone.split('/').at(-1).replace(/_/g, ' ');

/** Returns the translated city and the current UTC offset of an IANA `timezone`. */
export const describeTimezone = (t, timezone) => ({
  id: timezone,
  city: t(`${CITIES_KEY}.${timezone}`, getCityName(timezone)),
  offset: `UTC${moment.tz(timezone).format('Z')}`,
});

/** Lists the zones that have translated names; a `query` searches all zones. */
export const searchTimezones = (t, query, selectedTimezone) => {
  const translatedZones = Object.keys(t(CITIES_KEY, {returnObjects: true}));
  const otherZones = query
    ? moment.tz.countries().flatMap(code => moment.tz.zonesForCountry(code))
    : [];
  return [...new Set([selectedTimezone, ...translatedZones, ...otherZones])]
    .map(timezone => describeTimezone(t, timezone))
    .filter(({id, city, offset}) =>
      matchesQuery(`${id} ${getCityName(id)} ${city} ${offset}`, query),
    );
};
