const LONGEST_SLIP = 10;

/** On a phone, a drag cancels the press that began it. A browser would still click at the drop. */
export function ignoreClicksAfterDrags() {
  let start = { x: 0, y: 0 };
  window.addEventListener(
    'pointerdown',
    ({ x, y }) => {
      start = { x, y };
    },
    { capture: true },
  );
  window.addEventListener(
    'click',
    event => {
      const isFromKeyboard = event.detail === 0;
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (!isFromKeyboard && distance > LONGEST_SLIP) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
