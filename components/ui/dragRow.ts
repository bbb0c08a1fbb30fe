import { sum } from "@/utils/numbers";

/** The list scrolls while the pointer is this near its top or bottom. */
const EDGE = 48;
const SCROLL_PER_FRAME = 12;

/**
 * Browser only. Moves a row with the pointer, and the others out of its way. Resolves to the index
 * at which it was dropped, with every row put back.
 */
export function dragRow(
  scroller: HTMLElement,
  rows: HTMLElement[],
  from: number,
  start: Pick<PointerEvent, "pointerId" | "clientY">,
): Promise<number> {
  const boxes = rows.map((row) => row.getBoundingClientRect());
  const [row, own] = [rows[from], boxes[from]];
  if (!row || !own) return Promise.resolve(from);
  const sight = scroller.getBoundingClientRect();
  const origin = start.clientY + scroller.scrollTop;
  const highest = Math.min(...boxes.map(({ top }) => top)) - own.top;
  const lowest = Math.max(...boxes.map(({ bottom }) => bottom)) - own.bottom;
  let pointerY = start.clientY;
  let to = from;

  const placeRows = () => {
    const moved = Math.max(highest, Math.min(lowest, pointerY + scroller.scrollTop - origin));
    const steps = boxes.map(({ top, height }, index) => {
      if (index < from && own.top + moved < top + height / 2) return 1;
      return index > from && own.bottom + moved > top + height / 2 ? -1 : 0;
    });
    to = from - sum(steps);
    for (const [index, { style }] of rows.entries()) {
      style.translate = `0 ${index === from ? moved : Number(steps[index]) * own.height}px`;
    }
  };

  let frame = requestAnimationFrame(function scrollAndPlace() {
    if (pointerY < Math.min(start.clientY, sight.top + EDGE))
      scroller.scrollTop -= SCROLL_PER_FRAME;
    if (pointerY > Math.max(start.clientY, sight.bottom - EDGE))
      scroller.scrollTop += SCROLL_PER_FRAME;
    placeRows();
    frame = requestAnimationFrame(scrollAndPlace);
  });
  for (const { style } of rows) style.cssText = "transition: translate 150ms; user-select: none";
  row.style.cssText = "position: relative; z-index: 1; user-select: none";

  return new Promise((dropped) => {
    const listening = new AbortController();
    function follow({ type, pointerId, clientY }: PointerEvent) {
      if (pointerId !== start.pointerId) return;
      pointerY = clientY;
      if (type === "pointermove") return;
      listening.abort();
      cancelAnimationFrame(frame);
      placeRows();
      for (const { style } of rows) style.cssText = "";
      dropped(type === "pointerup" ? to : from);
    }
    for (const type of ["pointermove", "pointerup", "pointercancel"] as const) {
      addEventListener(type, follow, { signal: listening.signal });
    }
  });
}
