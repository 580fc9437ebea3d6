/** In order: a URL can contain everything after it. */
const REDACTIONS = [
  { pattern: /\b(?:https?|file|content|crosspaws):\/\/[^\s"')]+/g, replacement: '[url]' },
  { pattern: /[^\s@"'<(]+@[^\s@"'>)]+/g, replacement: '[email]' },
  // Uids, document ids and tokens. Requiring a digit spares long function names.
  { pattern: /(?=[\w-]*\d)[\w-]{20,}/g, replacement: '[id]' },
  { pattern: /-?\b\d{1,3}\.\d{2,}\b/g, replacement: '[coordinate]' },
  // A number that follows `<line>:` is a stack frame's offset, which symbolication needs.
  { pattern: /(?<!\d:)\b\d{6,}\b/g, replacement: '[number]' },
];

/** Masks URLs, email addresses, ids, tokens, coordinates, sign-in codes and phone numbers. */
export function redactPersonalData(text: string): string {
  return REDACTIONS.reduce(
    (redactedText, { pattern, replacement }) => redactedText.replace(pattern, replacement),
    text,
  );
}
