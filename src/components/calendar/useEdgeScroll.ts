import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const EDGE = 48;
const FRAME = 16;
const STEP = 6;

export type EdgeScroll = ReturnType<typeof useEdgeScroll>['edgeScroll'];

/** Scrolls while a dragging finger rests near the top or the bottom, since a phone shows only a few hours. */
export function useEdgeScroll(scroller: RefObject<ScrollView | null>) {
  const view = useRef({
    top: 0,
    height: 0,
    contentHeight: 0,
    offset: 0,
    startOffset: 0,
  });
  const timer = useRef<ReturnType<typeof setInterval>>(undefined);

  useEffect(() => () => clearInterval(timer.current), []);

  function scrollBy(distance: number) {
    const { offset, contentHeight, height } = view.current;
    view.current.offset = Math.max(
      0,
      Math.min(offset + distance, contentHeight - height),
    );
    scroller.current?.scrollTo({ y: view.current.offset, animated: false });
  }

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: FRAME,
    onScroll: ({ nativeEvent }) => {
      view.current.offset = nativeEvent.contentOffset.y;
    },
    onContentSizeChange: (_, height) => {
      view.current.contentHeight = height;
    },
  };

  const edgeScroll = {
    start() {
      view.current.startOffset = view.current.offset;
      scroller.current
        ?.getNativeScrollRef()
        ?.measureInWindow((_left, top, _width, height) => {
          view.current = { ...view.current, top, height };
        });
    },
    follow(
      finger: { absoluteY: number; translationY: number },
      onScrolled: () => void,
    ) {
      clearInterval(timer.current);
      const { top, height } = view.current;
      // A visit picked up near an edge stays put until it is pulled that way.
      const goesUp =
        finger.absoluteY < top + EDGE && finger.translationY < -STEP;
      const goesDown =
        finger.absoluteY > top + height - EDGE && finger.translationY > STEP;
      if (goesUp || goesDown) {
        timer.current = setInterval(() => {
          scrollBy(goesUp ? -STEP : STEP);
          onScrolled();
        }, FRAME);
      }
    },
    stop: () => clearInterval(timer.current),
    /** Since the start. */
    distance: () => view.current.offset - view.current.startOffset,
  };

  return { scrollProps, edgeScroll };
}
