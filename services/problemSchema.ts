import { mixed, ValidationError } from "yup";
import type { Problem } from "@/services/errors";

/** The write path's own rules as a form's schema. `word` turns a problem into its message. */
export const problemSchema = <Form extends object>(
  problemsOf: (form: Form) => Problem[],
  word: (problem: Problem) => string,
) =>
  mixed<Form>()
    .required()
    .test((form, { createError }) => {
      const errors = problemsOf(form as Form).map((problem) =>
        createError({ path: problem.path, message: () => word(problem) }),
      );
      return errors.length === 0 || new ValidationError(errors);
    });
