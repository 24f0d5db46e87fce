import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';

/**
 * Shows the server's field errors beside their fields and focuses the first one.
 * Returns false when the caller must still show the error's message: the error named no field, or
 * named one that the form does not have.
 */
export function applyFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: { fieldErrors?: Record<string, string> },
): boolean {
  const fieldErrors = Object.entries(error.fieldErrors ?? {});
  const shownErrors = fieldErrors.filter(([path]) => get(form.getValues(), path) !== undefined);

  shownErrors.forEach(([path, message], index) =>
    form.setError(path as Path<Values>, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  return shownErrors.length > 0 && shownErrors.length === fieldErrors.length;
}
