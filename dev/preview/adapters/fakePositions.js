const DEMO_OFFICE = {lat: 31.2304, lng: 121.4737};
const METERS_PER_LATITUDE_DEGREE = 111195;

const buildPosition = ({distanceM, accuracyM = 12, isMocked = false}) => ({
  lat: DEMO_OFFICE.lat + distanceM / METERS_PER_LATITUDE_DEGREE,
  lng: DEMO_OFFICE.lng,
  accuracyM,
  isMocked,
});

/** Positions due north of the demo company's office. */
export const FAKE_POSITIONS = {
  office: buildPosition({distanceM: 0}),
  near: buildPosition({distanceM: 50}),
  far: buildPosition({distanceM: 2000}),
  lowAccuracy: buildPosition({distanceM: 600, accuracyM: 800}),
  mocked: buildPosition({distanceM: 50, isMocked: true}),
};
