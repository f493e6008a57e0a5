import type { Coordinates } from '@molaro/core/distance';
import { Platform } from 'react-native';

/** Opens the phone's own maps app on a labelled pin. */
export function mapsLinkOf({ lat, lon }: Coordinates, name: string): string {
  // Android ends the label at the first bracket, which encodeURIComponent leaves as it is.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return Platform.OS === 'ios'
    ? `maps://?ll=${lat},${lon}&q=${label}`
    : `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
}
