import { create } from "zustand";

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

/** Something to add to what was just saved. */
export interface SnackbarChip extends SnackbarAction {
  selected: boolean;
}

export interface SnackbarMessage {
  text: string;
  chips?: SnackbarChip[];
  actions: SnackbarAction[];
  /**
   * When it was first shown, by `performance.now()`. Its timeout counts from then, even across
   * screens.
   */
  shownAt: number;
}

export const useSnackbar = create<{ message: SnackbarMessage | null }>(() => ({ message: null }));

/** Replaces the message on show. It follows the user to the next screen. */
export function showSnackbar(
  text: string,
  ...actions: [first?: SnackbarAction, second?: SnackbarAction]
): void {
  const offered = actions.filter((action) => !!action);
  useSnackbar.setState({ message: { text, actions: offered, shownAt: performance.now() } });
}

export function showSnackbarWithChips(message: Omit<SnackbarMessage, "shownAt">): void {
  useSnackbar.setState({ message: { ...message, shownAt: performance.now() } });
}

export const hideSnackbar = (): void => useSnackbar.setState({ message: null });
