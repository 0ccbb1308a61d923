/** A letter or digit with its combining marks. Hermes has no `Intl.Segmenter`. */
const INITIAL_PATTERN = /[\p{L}\p{N}]\p{M}*/u;

/** Returns the initials of the first and last words of `name`, or "?" if it has no letter. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => INITIAL_PATTERN.exec(word)?.[0] ?? []);
  const [firstInitial = '?', ...otherInitials] = initials;
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}

/** Joins the non-empty `parts` as "12 yrs · Pathfinder · Today". */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
