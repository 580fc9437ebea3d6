/** About a metre, for a coordinate. */
const DECIMAL_COUNT = 5;

/**
 * An effect dependency that ignores invisible changes. A smoothed fix keeps converging after the
 * walker stops, which would redraw the map every second.
 */
export function serializeRounded(value: unknown): string {
  return JSON.stringify(value, (_key, member: unknown) =>
    typeof member === 'number' ? member.toFixed(DECIMAL_COUNT) : member,
  );
}
