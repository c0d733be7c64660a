const LONG_PRESS_MS = 450;

/** On a phone, lifting the finger after a long press does not tap the menu that has opened under it. */
export function endLongPressesQuietly() {
  let startedAt = 0;
  addEventListener('touchstart', (event) => (startedAt = event.timeStamp));
  addEventListener('touchend', (event) => {
    const [touch] = event.changedTouches;
    if (!touch || event.timeStamp - startedAt < LONG_PRESS_MS) return;
    const isCovered = document.elementFromPoint(touch.clientX, touch.clientY) !== event.target;
    if (isCovered && event.cancelable) event.preventDefault();
  });
}
