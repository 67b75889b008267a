type TextPart = string | false | null | undefined;

/** Joins the non-empty parts for display, as in "Food · 12:14". */
export function joinDetails(...parts: TextPart[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts into one accessibility label. */
export function joinLabels(...parts: TextPart[]): string {
  return parts.filter(Boolean).join(', ');
}
