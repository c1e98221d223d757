import { roundPosition, type Position } from '@swapshelf/contracts/distance';

const options = { maximumAge: 15 * 60 * 1000, timeout: 10_000 };

export async function devicePosition({ ask }: { ask: boolean }): Promise<Position> {
  if (!ask && (await navigator.permissions.query({ name: 'geolocation' })).state !== 'granted') {
    throw new Error('No permission to read the location');
  }
  const { coords } = await new Promise<GeolocationPosition>((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject, options);
  });
  return roundPosition({ lat: coords.latitude, lng: coords.longitude });
}
