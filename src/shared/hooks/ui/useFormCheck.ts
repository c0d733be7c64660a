import { useState } from 'react';
import type { z } from 'zod';

/**
 * Checks a form against the schema that the server uses. Errors show from the first submit on,
 * and each goes as soon as its field is put right.
 */
export function useFormCheck<Form>(schema: z.ZodType<Form>, typed: Record<string, unknown>) {
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const result = schema.safeParse(typed);

  const errors: Partial<Record<keyof Form, string>> = {};
  if (wasSubmitted && !result.success) {
    for (const issue of result.error.issues) errors[issue.path[0] as keyof Form] ??= issue.message;
  }

  /** Hands the tidied form to `send`, or shows what is wrong with it. */
  function submit(send: (form: Form) => void): void {
    setWasSubmitted(!result.success);
    if (result.success) send(result.data);
  }

  return { errors, submit };
}
