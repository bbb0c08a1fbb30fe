import { dequal } from "dequal";
import { useCallback, useState } from "react";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  useWatch,
} from "react-hook-form";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useProblemResolver } from "@/hooks/useProblemResolver";
import type { Problem } from "@/services/errors";

const isGroup = (value: unknown): value is FieldValues =>
  typeof value === "object" && value !== null && !Array.isArray(value);

/**
 * Sets each changed path on its own, since setting a whole group would re-render every input in it.
 */
const differences = (before: FieldValues, after: FieldValues, prefix = ""): [string, unknown][] =>
  Object.entries(after).flatMap(([key, value]) => {
    if (value === before[key]) return [];
    return isGroup(value) && isGroup(before[key])
      ? differences(before[key], value, `${prefix}${key}.`)
      : [[prefix + key, value]];
  });

/**
 * A form whose inputs depend on one another, so that it is read, changed and checked as one value.
 * Leaving asks first if it differs from what `pristineOf` gave.
 */
export function useWholeForm<Form extends FieldValues>(
  pristineOf: () => Form,
  problemsOf: (form: Form) => Problem[],
  resumed?: Form,
  onRelease?: () => void,
) {
  const [pristine] = useState(pristineOf);
  const methods = useForm<Form>({
    defaultValues: (resumed ?? pristine) as DefaultValues<Form>,
    resolver: useProblemResolver(problemsOf),
  });
  const form = useWatch({ control: methods.control }) as Form;
  const isDirty = !dequal(form, pristine);
  const release = useDiscardGuard(isDirty, onRelease);
  const { isSubmitted, errors } = methods.formState;
  const { getValues, setValue, trigger } = methods;

  const change = useCallback(
    (next: (form: Form) => Form) => {
      const before = getValues();
      for (const [path, value] of differences(before, next(before))) {
        setValue(path as Path<Form>, value as never);
      }
      if (isSubmitted) void trigger();
    },
    [getValues, setValue, trigger, isSubmitted],
  );

  return { form, methods, errors, change, isDirty, release };
}
