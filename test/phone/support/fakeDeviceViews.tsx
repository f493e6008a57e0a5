import type { Coordinates } from '@molaro/core/distance';
import type { Instant } from '@molaro/core/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';
import type {
  DateTimePickerProps,
  DraggablePin,
  MapViewProps,
} from '../../../src/services/deviceServices';

/** Each pin is a button named by its label. */
export function FakeMapView(props: MapViewProps) {
  return (
    <View testID="map">
      {props.pins?.map(pin => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.label}
          aria-selected={pin.id === props.selectedPinId}
          onPress={() => props.onPinPress?.(pin.id)}
        />
      ))}
      {props.draggablePin && <FakeDraggablePin {...props.draggablePin} />}
      {props.footer}
    </View>
  );
}

/** Assign it to `device.MapView` for a phone without a token or tiles. */
export function UnavailableMapView({ placeholder }: MapViewProps) {
  return <View>{placeholder}</View>;
}

function FakeDraggablePin({ label }: DraggablePin) {
  return <View testID="draggable-pin" aria-label={label} />;
}

export async function dragPinTo(position: Coordinates) {
  fireEvent(await screen.findByTestId('draggable-pin'), 'move', position);
}

export function FakeDateTimePicker(props: DateTimePickerProps) {
  return (
    <View
      testID="date-time-picker"
      aria-valuetext={props.value.toISOString()}
    />
  );
}

/** Chooses this instant in the open date or time picker. */
export async function pickDateTime(instant: Instant) {
  const picker = await screen.findByTestId('date-time-picker');
  fireEvent(picker, 'confirm', new Date(instant));
}
