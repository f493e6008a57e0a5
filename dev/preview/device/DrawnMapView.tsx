import { palette } from '@molaro/client/palette';
import type { Coordinates } from '@molaro/core/distance';
import type { MouseEvent, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../../src/services/deviceServices';
import { boundsOf, type Bounds } from '../../../src/services/map/bounds';
import { PinMarker, UserMarker } from '../../../src/services/map/Markers';

/** The app's own markers, placed to scale on a street grid that is only a pattern. */
export function DrawnMapView(props: MapViewProps) {
  const { pins = [], onPinPress, draggablePin, userPosition } = props;
  const bounds = boundsOf(props);

  function movePin(event: MouseEvent) {
    const area = event.currentTarget.getBoundingClientRect();
    const across = (event.clientX - area.left) / area.width;
    const down = (event.clientY - area.top) / area.height;
    draggablePin?.onMove({
      lat: bounds.north - down * (bounds.north - bounds.south),
      lon: bounds.west + across * (bounds.east - bounds.west),
    });
  }

  // Offline, a real map has no tiles.
  if (!navigator.onLine) {
    return <View style={props.style}>{props.placeholder}</View>;
  }

  return (
    <View style={[styles.frame, props.style]}>
      <View style={styles.map}>
        <div style={{ position: 'absolute', inset: 0, background: streets }} />
        <div
          style={{ position: 'absolute', inset: draggablePin ? 0 : 48 }}
          onClick={movePin}
        >
          {userPosition && (
            <Placed at={userPosition} bounds={bounds}>
              <UserMarker />
            </Placed>
          )}
          {pins.map(pin => (
            <Placed key={pin.id} at={pin} bounds={bounds}>
              <PinMarker
                label={pin.label}
                selected={pin.id === props.selectedPinId}
                onPress={onPinPress && (() => onPinPress(pin.id))}
              />
            </Placed>
          ))}
          {draggablePin && (
            <Placed at={draggablePin} bounds={bounds}>
              <PinMarker label={draggablePin.label} selected />
            </Placed>
          )}
        </div>
      </View>
      {props.footer}
    </View>
  );
}

interface PlacedProps {
  at: Coordinates;
  bounds: Bounds;
  children: ReactNode;
}

function Placed({ at, bounds, children }: PlacedProps) {
  const across = (at.lon - bounds.west) / (bounds.east - bounds.west);
  const down = (bounds.north - at.lat) / (bounds.north - bounds.south);
  return (
    <div
      style={{
        position: 'absolute',
        left: `${across * 100}%`,
        top: `${down * 100}%`,
        translate: '-50% -100%',
      }}
    >
      {children}
    </div>
  );
}

const streets = `
  repeating-linear-gradient(20deg, ${palette.card} 0 4px, transparent 5px 56px),
  repeating-linear-gradient(110deg, ${palette.card} 0 4px, transparent 5px 84px),
  ${palette.blockedHatch}
`;

const styles = StyleSheet.create({
  map: { flex: 1 },
  frame: { overflow: 'hidden' },
});
