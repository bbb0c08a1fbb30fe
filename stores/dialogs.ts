import { create } from "zustand";

interface Wording {
  title: string;
  message?: string;
  /** "Cancel" unless given. */
  cancelLabel?: string;
}

interface Choice<Value> {
  value: Value;
  label: string;
  icon?: string;
  destructive?: boolean;
}

interface Question extends Wording {
  choices: Choice<string>[];
  answer: (value: string | null) => void;
}

const useDialogs = create<{ question: Question | null; overlays: number }>(() => ({
  question: null,
  overlays: 0,
}));

export const useQuestion = () => useDialogs((state) => state.question);

export const dismissQuestion = (): void => useDialogs.getState().question?.answer(null);

/** Asks in a dialog. Resolves to the chosen value, or to null if the user backs out. */
export function choose<const Value extends string>(
  question: Wording & { choices: Choice<Value>[] },
): Promise<Value | null> {
  dismissQuestion();
  return new Promise((resolve) => {
    const answer = (value: string | null) => {
      useDialogs.setState({ question: null });
      resolve(value as Value | null);
    };
    useDialogs.setState({ question: { ...question, answer } });
  });
}

export async function confirm(
  question: Wording & { confirmLabel: string; destructive?: boolean },
): Promise<boolean> {
  const { confirmLabel: label, destructive, ...wording } = question;
  return (await choose({ ...wording, choices: [{ value: "yes", label, destructive }] })) !== null;
}

/** Counts a dialog or menu as open until the returned function is called. */
export function holdOverlay(): () => void {
  const add = (step: number) =>
    useDialogs.setState(({ overlays }) => ({ overlays: overlays + step }));
  add(1);
  return () => add(-1);
}

export const useIsCovered = () => useDialogs((state) => state.overlays > 0);
