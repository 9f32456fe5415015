const TICK_MS = 250;

/**
 * Resolves once the element has been on show for so long, or has gone. Time does not count while
 * the app is in the background, nor while the element is pointed at or holds the focus.
 */
export function linger(element: HTMLElement, ms: number): Promise<void> {
  const held = matchMedia('(hover: hover)').matches ? ':hover, :focus-within' : ':focus-within';
  let left = ms;
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      if (!document.hidden && !element.matches(held)) left -= TICK_MS;
      if (left > 0 && element.isConnected) return;
      clearInterval(timer);
      resolve();
    }, TICK_MS);
  });
}
