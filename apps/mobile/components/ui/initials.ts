/** A letter or digit of any script, with its combining marks. */
const INITIAL_PATTERN = /[\p{L}\p{N}]\p{M}*/u;

/** The initials of the first and last words of `name`; empty when it has no letter or digit. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(INITIAL_PATTERN) ?? []);
  const [firstInitial = '', ...otherInitials] = initials;
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}
