import { dequal } from "dequal";
import { useState } from "react";
import type { TrackerWithFields } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useFormat } from "@/hooks/useFormat";
import { useProblemText } from "@/hooks/useProblemText";
import { readForm, type ScheduleForm } from "@/services/schedules/form";
import type { ScheduleInput } from "@/services/schedules/save";

/** What each part of the schedule editor is given. */
export interface ScheduleFormState {
  form: ScheduleForm;
  change(changes: Partial<ScheduleForm>): void;
  /** By field id or rule property. Nothing shows until the first try to save. */
  errorAt(path: string): string | undefined;
}

export function useScheduleForm({ fields }: TrackerWithFields, initial: () => ScheduleForm) {
  const ctx = useAppContext();
  const { decimalMark } = useFormat();
  const word = useProblemText();
  const [opened] = useState(initial);
  const [form, setForm] = useState(opened);
  const [wasTried, setWasTried] = useState(false);
  const { schedule, problems } = readForm(fields, form, decimalMark, ctx.now());

  const state: ScheduleFormState = {
    form,
    change: (changes) => setForm((before) => ({ ...before, ...changes })),
    errorAt(path) {
      const problem = wasTried && problems.find((one) => one.path === path);
      return problem ? word(problem) : undefined;
    },
  };
  return {
    state,
    isDirty: !dequal(form, opened),
    /** The schedule to save, or null once its faults are on show. */
    submit(): ScheduleInput | null {
      setWasTried(true);
      return problems.length === 0 ? schedule : null;
    },
  };
}
