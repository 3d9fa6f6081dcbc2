const EARTH_RADIUS_MILES = 3958.8;

const convertToRadians = (degrees) => (degrees * Math.PI) / 180;
const getHaversine = (degrees) => Math.sin(convertToRadians(degrees) / 2) ** 2;

export function getDistanceMiles(from, to) {
  const latitudeScale = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  const haversine =
    getHaversine(to.lat - from.lat) + latitudeScale * getHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(haversine));
}

export function formatDistance(miles) {
  return `${miles < 10 ? miles.toFixed(1) : Math.round(miles).toLocaleString('en-US')} mi`;
}
