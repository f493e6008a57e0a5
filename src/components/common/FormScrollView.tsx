import { useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewProps,
} from 'react-native';

/** For the hint or the error beneath a field. */
const ROOM_BELOW_FIELD = 32;

/** Scrolls the focused field clear of the keyboard, which iOS doesn't do for one of several lines. */
export function FormScrollView(props: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const view = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function reveal(bottom: number) {
      const y = bottom + ROOM_BELOW_FIELD - view.current.height;
      if (y > view.current.offset) {
        scroller.current?.scrollTo({ y });
      }
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const frame = scroller.current?.getNativeScrollRef();
      const field = TextInput.State.currentlyFocusedInput();
      if (frame && field) {
        // A field on another screen has no position in this frame, and so never calls back.
        field.measureLayout(frame, (_left, top, _width, height) =>
          reveal(top + height),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        view.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
      }}
    />
  );
}
