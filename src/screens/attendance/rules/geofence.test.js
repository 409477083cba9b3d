import {buildAttendanceRule, buildPosition} from '@testing/builders/attendance';
import {computeDistanceM, isOutsideArea} from './geofence';

test('computes the haversine distance', () => {
  const distanceM = computeDistanceM(
    {lat: 31.2304, lng: 121.4737},
    {lat: 31.228458, lng: 121.478223},
  );

  expect(Math.round(distanceM)).toBe(481);
});

test.each([
  {radiusM: 1950, accuracyM: 49, isOutside: true},
  {radiusM: 1950, accuracyM: 51, isOutside: false},
  {radiusM: 1901, accuracyM: 800, isOutside: false},
  {radiusM: 1899, accuracyM: 800, isOutside: true},
])(
  '2000 m with radiusM=$radiusM and accuracyM=$accuracyM has isOutside=$isOutside',
  ({radiusM, accuracyM, isOutside}) => {
    const position = {...buildPosition('far'), accuracyM};

    expect(isOutsideArea(position, buildAttendanceRule({radiusM}))).toBe(
      isOutside,
    );
  },
);
