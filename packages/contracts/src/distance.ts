export interface Position {
  lat: number;
  lng: number;
}

/** The mean radius, which OpenSearch uses too. */
export const EARTH_RADIUS_KM = 6371.0087;

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

export function haversineKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The distance as it is displayed, and as every maximum distance is judged: in whole km. */
export const distanceKm = (from: Position, to: Position) => Math.round(haversineKm(from, to));

/** Two decimals, about a kilometre: enough for a distance, too little to find a home. */
export const roundPosition = ({ lat, lng }: Position): Position => ({
  lat: Math.round(lat * 100) / 100,
  lng: Math.round(lng * 100) / 100,
});
