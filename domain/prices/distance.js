const EARTH_RADIUS_MILES = 3958.8;

const radians = (degrees) => (degrees * Math.PI) / 180;
const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;

/** One way, to a tenth of a mile: the great circle, stretched because roads wind. */
export function roadMiles(from, to, roadFactor) {
  const half =
    haversine(to.lat - from.lat) +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lng - from.lng);
  return Math.round(2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(half)) * roadFactor * 10) / 10;
}
