import Mapbox from '@rnmapbox/maps';
import { View } from 'react-native';
import type { MapViewProps } from '../deviceServices';
import { MapboxMapView } from './MapboxMapView';

export function createMapView(token: string | undefined) {
  // Mapbox's native view crashes when it is mounted without a token.
  if (!token) {
    return PlaceholderMapView;
  }
  Mapbox.setAccessToken(token).then(() => Mapbox.setTelemetryEnabled(false));
  return MapboxMapView;
}

function PlaceholderMapView({ placeholder, style }: MapViewProps) {
  return <View style={style}>{placeholder}</View>;
}
