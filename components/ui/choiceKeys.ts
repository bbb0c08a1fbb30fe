import type { KeyboardEvent } from "react";

const STEPS: Record<string, number> = { ArrowUp: -1, ArrowLeft: -1, ArrowDown: 1, ArrowRight: 1 };

/** In a browser, the arrow keys move the focus round a menu, a row of tabs or a group of radios. */
export function focusNeighbour(event: KeyboardEvent): void {
  const step = STEPS[event.key];
  const group = event.currentTarget.closest("[role=menu], [role=tablist], [role=radiogroup]");
  if (!step || !group || event.altKey || event.metaKey) return;
  event.preventDefault();
  const choices = [...group.querySelectorAll<HTMLElement>("[tabindex='0']")];
  const at = choices.indexOf(event.currentTarget as HTMLElement);
  choices.at((at + step) % choices.length)?.focus();
}
