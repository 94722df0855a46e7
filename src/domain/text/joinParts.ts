/** Joins the non-empty `parts`, so that a caller can write `condition && text`. */
export function joinParts(
  parts: readonly (string | null | undefined | false)[],
  separator = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}
