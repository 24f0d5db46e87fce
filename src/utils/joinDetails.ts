/** Joins the non-empty `parts` into one line of secondary text. */
export function joinDetails(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
