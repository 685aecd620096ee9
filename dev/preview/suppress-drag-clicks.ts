const TAP_TOLERANCE_PIXELS = 10;

/** A mouse drag ends in a click, which would press the card whose photos were swiped. A finger's does not. */
export function suppressDragClicks(): void {
  let start = { x: 0, y: 0 };

  window.addEventListener(
    'pointerdown',
    (event) => (start = { x: event.clientX, y: event.clientY }),
    true,
  );
  window.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      const distance = Math.hypot(event.clientX - start.x, event.clientY - start.y);
      if (isPointerClick && distance > TAP_TOLERANCE_PIXELS) event.stopPropagation();
    },
    true,
  );
}
