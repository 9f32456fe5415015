const DOCKS = '.hd-dock, hd-tab-bar.bar';
/** Docks stack: one counts when it rests on the screen's edge, or on another, within this gap. */
const GAP_PX = 16;

interface Box {
  readonly top: number;
  readonly bottom: number;
  readonly width: number;
}

/** The top of the pile of boxes that rises from `floor`. */
export function topOfPile(boxes: readonly Box[], floor: number): number {
  return boxes
    .filter(({ width }) => width > 0)
    .toSorted((a, b) => b.bottom - a.bottom)
    .reduce((top, box) => (box.bottom >= top - GAP_PX ? Math.min(top, box.top) : top), floor);
}

/**
 * Keeps `--hd-docked` at the height of the bars that `element` must float above, while it is in the
 * document. A message outlives the page that it came from, so the bars are measured at each frame.
 */
export function floatAboveDocks(element: HTMLElement): void {
  let height: number | undefined;
  const measure = (): void => {
    if (!element.isConnected) return;
    const layer = [...document.querySelectorAll('ion-modal')].at(-1) ?? document;
    const docks = [...layer.querySelectorAll(DOCKS)].filter((dock) => dock !== element);
    const boxes = docks.map((dock) => dock.getBoundingClientRect());
    const now = Math.round(innerHeight - topOfPile(boxes, innerHeight));
    if (now !== height) element.style.setProperty('--hd-docked', `${(height = now)}px`);
    requestAnimationFrame(measure);
  };
  measure();
}
