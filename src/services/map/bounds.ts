import type { MapViewProps } from '../deviceServices';

export interface Bounds {
  north: number;
  east: number;
  south: number;
  west: number;
}

const ROMANIA: Bounds = { north: 48.3, east: 29.7, south: 43.6, west: 20.2 };

/** About 300 m, so that a lone pin shows its neighbourhood. */
const MARGIN_DEGREES = 0.003;

export function boundsOf({
  pins = [],
  draggablePin,
  userPosition,
}: Pick<MapViewProps, 'pins' | 'draggablePin' | 'userPosition'>): Bounds {
  const points = [...pins, draggablePin, userPosition].filter(
    point => point !== undefined,
  );
  if (points.length === 0) {
    return ROMANIA;
  }
  const latitudes = points.map(point => point.lat);
  const longitudes = points.map(point => point.lon);
  return {
    north: Math.max(...latitudes) + MARGIN_DEGREES,
    east: Math.max(...longitudes) + MARGIN_DEGREES,
    south: Math.min(...latitudes) - MARGIN_DEGREES,
    west: Math.min(...longitudes) - MARGIN_DEGREES,
  };
}
