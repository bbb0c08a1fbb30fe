import { create } from "zustand";

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface SnackbarMessage {
  text: string;
  actions: SnackbarAction[];
}

export const useSnackbar = create<{ message: SnackbarMessage | null }>(() => ({ message: null }));

/** Replaces the message on show. It follows the user to the next screen. */
export function showSnackbar(
  text: string,
  ...actions: [first?: SnackbarAction, second?: SnackbarAction]
): void {
  useSnackbar.setState({ message: { text, actions: actions.filter((action) => !!action) } });
}

export const hideSnackbar = (): void => useSnackbar.setState({ message: null });
