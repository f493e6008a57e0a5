import type { Coordinates } from '@molaro/core/distance';
import { Camera, MapView, MarkerView, PointAnnotation } from '@rnmapbox/maps';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../deviceServices';
import { boundsOf } from './bounds';
import { PinMarker, UserMarker } from './Markers';

const PIN_TIP = { x: 0.5, y: 1 };
const STREET_ZOOM = 14;
const PADDING = {
  paddingTop: 56,
  paddingRight: 32,
  paddingBottom: 32,
  paddingLeft: 32,
};

export function MapboxMapView(props: MapViewProps) {
  const {
    pins = [],
    selectedPinId,
    onPinPress,
    draggablePin,
    userPosition,
    mini,
  } = props;
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function movePin({ geometry }: { geometry: { coordinates: number[] } }) {
    const [lon, lat] = geometry.coordinates;
    if (lat !== undefined && lon !== undefined) {
      draggablePin?.onMove({ lat, lon });
    }
  }

  // A tile that goes missing later is no reason to take away a map that has been drawn.
  if (hasFailed && !hasLoaded) {
    return <View style={props.style}>{props.placeholder}</View>;
  }

  return (
    <View style={[styles.frame, props.style]}>
      <MapView
        style={styles.map}
        // Android's default surface ignores rounded corners and screen transitions.
        surfaceView={false}
        requestDisallowInterceptTouchEvent={!mini}
        scrollEnabled={!mini}
        zoomEnabled={!mini}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        onPress={movePin}
        onDidFinishLoadingMap={() => setHasLoaded(true)}
        onMapLoadingError={() => setHasFailed(true)}
      >
        {draggablePin ? (
          <FollowingCamera {...draggablePin} />
        ) : (
          <FramingCamera {...props} />
        )}
        {userPosition && (
          <MarkerView coordinate={positionOf(userPosition)} allowOverlap>
            <UserMarker />
          </MarkerView>
        )}
        {pins.map(pin => (
          <MarkerView
            key={pin.id}
            coordinate={positionOf(pin)}
            anchor={PIN_TIP}
            isSelected={pin.id === selectedPinId}
            allowOverlap
          >
            <PinMarker
              label={pin.label}
              selected={pin.id === selectedPinId}
              onPress={onPinPress && (() => onPinPress(pin.id))}
            />
          </MarkerView>
        ))}
        {draggablePin && (
          <PointAnnotation
            id="draggable-pin"
            coordinate={positionOf(draggablePin)}
            anchor={PIN_TIP}
            draggable
            onDragEnd={movePin}
          >
            <PinMarker label={draggablePin.label} selected />
          </PointAnnotation>
        )}
      </MapView>
      {props.footer}
    </View>
  );
}

// Camera moves whenever it is handed a new object. Without the memos below, every render would
// undo the user's panning.

function FramingCamera(props: MapViewProps) {
  const { north, east, south, west } = boundsOf(props);
  const bounds = useMemo(
    () => ({ ne: [east, north], sw: [west, south] }),
    [north, east, south, west],
  );
  return (
    <Camera
      defaultSettings={{ bounds, padding: PADDING }}
      bounds={bounds}
      padding={PADDING}
      animationMode="none"
    />
  );
}

function FollowingCamera({ lat, lon }: Coordinates) {
  const centre = useMemo(() => positionOf({ lat, lon }), [lat, lon]);
  return (
    <Camera
      defaultSettings={{ centerCoordinate: centre, zoomLevel: STREET_ZOOM }}
      centerCoordinate={centre}
      animationDuration={300}
    />
  );
}

function positionOf({ lat, lon }: Coordinates) {
  return [lon, lat];
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  map: { flex: 1 },
});
