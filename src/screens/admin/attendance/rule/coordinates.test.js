import {computeDistanceM} from '@screens/attendance/rules/geofence';
import {convertToWgs84, parseCoordinate} from './coordinates';

const OFFICE = {lat: 31.2304, lng: 121.4737};

const parseCoordinates = (lat, lng) => ({
  lat: parseCoordinate({lat, lng}, 'lat'),
  lng: parseCoordinate({lat, lng}, 'lng'),
});

test('GCJ-02 converts to within 10 m of its WGS-84 position', () => {
  const position = convertToWgs84({lat: 31.228458, lng: 121.478223}, 'gcj02');

  expect(computeDistanceM(position, OFFICE)).toBeLessThan(10);
});

test.each([
  [' 31.2304 ', '+121.4737'],
  ['３１．２３０４', '121。4737'],
  ['31,2304', '121,4737'],
  ['31.2304° N', '121.4737e'],
  ['121.4737,31.2304', ''],
  ['', '31.2304， 121.4737'],
])('reads latitude "%s" and longitude "%s"', (lat, lng) => {
  expect(parseCoordinates(lat, lng)).toEqual(OFFICE);
});

test('reads southern and western coordinates', () => {
  expect(parseCoordinates('33.45 S', '−70.66')).toEqual({
    lat: -33.45,
    lng: -70.66,
  });
});

test.each([
  ['', ''],
  ['90.1', '180.1'],
  ['31.2 E', '1e2'],
  ['51.5072, -0.1276', ''],
])('rejects latitude "%s" and longitude "%s"', (lat, lng) => {
  expect(parseCoordinates(lat, lng)).toEqual({lat: null, lng: null});
});
