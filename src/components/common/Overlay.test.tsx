import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { Overlay } from './Overlay';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const onClose = jest.fn();
const isKeyboardVisible = jest.spyOn(Keyboard, 'isVisible');
const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
const scrim = () => screen.UNSAFE_getByProps({ 'aria-hidden': true });

beforeEach(() => {
  jest.clearAllMocks();
  render(<Overlay visible placement="center" onClose={onClose} />);
});

test('a tap on the scrim closes', () => {
  fireEvent.press(scrim());

  expect(onClose).toHaveBeenCalled();
});

test('while typing, a tap on the scrim only puts the keyboard away', () => {
  isKeyboardVisible.mockReturnValueOnce(true);

  fireEvent.press(scrim());

  expect(dismissKeyboard).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

test('Android’s back button closes', () => {
  fireEvent(scrim(), 'requestClose');

  expect(onClose).toHaveBeenCalled();
});
