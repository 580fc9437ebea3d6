/** Applied in order: a URL or an email address can contain the later patterns. */
const REDACTIONS = [
  { pattern: /\b(?:[a-z][a-z\d+.-]*:\/\/|data:)\S+/gi, replacement: '[url]' },
  { pattern: /[^\s@"<(]+@[^\s@">)]+/g, replacement: '[email]' },
  { pattern: /\beyJ[\w.-]+/g, replacement: '[token]' },
  { pattern: /-?\d{1,3}\.\d{2,}/g, replacement: '[number]' },
  // Push tokens, UUIDs and most uids. Requiring a digit excludes long function names.
  { pattern: /(?=[\w:-]*\d)[\w:-]{20,}/g, replacement: '[id]' },
  // A Firebase uid has 28 characters, and about one in 140 has no digit.
  { pattern: /(?<![a-z])[a-z]{28}(?![a-z])/gi, replacement: '[id]' },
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
