import type { Dentist } from '@molaro/core/api/dentists';
import type { MapPin } from '../../services/deviceServices';

export function pinOf({ id, lat, lon, displayName }: Dentist): MapPin {
  return { id, lat, lon, label: displayName };
}
