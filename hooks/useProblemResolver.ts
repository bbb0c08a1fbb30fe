import { yupResolver } from "@hookform/resolvers/yup";
import type { FieldValues, Resolver } from "react-hook-form";
import { object, ValidationError } from "yup";
import { useProblemText } from "@/hooks/useProblemText";
import type { Problem } from "@/services/errors";

/** Validates a form by the write path's own rules, with each problem under its input's path. */
export function useProblemResolver<Form extends FieldValues>(
  problemsOf: (form: Form) => Problem[],
): Resolver<Form> {
  const word = useProblemText();
  const schema = object().test((form, { createError }) => {
    const errors = problemsOf(form as Form).map((problem) =>
      // A function, or yup would read `${…}` in the message as its own placeholder.
      createError({ path: problem.path, message: () => word(problem) }),
    );
    return errors.length === 0 || new ValidationError(errors);
  });
  return yupResolver(schema, undefined, { raw: true }) as unknown as Resolver<Form>;
}
