import { MAX_ERROR_TEXT_LENGTH } from '@crosspaws/domain/diagnostics/error-report';
import { z } from 'zod';

const MAX_CAUSE_DEPTH = 5;

/** Applied in order: a URL or an email address can contain the later patterns. */
const REDACTIONS = [
  { pattern: /\b(?:[a-z][a-z\d+.-]*:\/\/|data:)\S+/gi, replacement: '[url]' },
  { pattern: /[^\s@]+@[^\s@]+/g, replacement: '[email]' },
  { pattern: /\beyJ[\w.-]+/g, replacement: '[token]' },
  { pattern: /-?\d{1,3}\.\d{2,}/g, replacement: '[number]' },
  // Push tokens and UUIDs.
  { pattern: /(?=[\w:-]*\d)[\w:-]{20,}/g, replacement: '[id]' },
  // A Firebase uid has 28 characters, and about one in 140 has no digit.
  { pattern: /(?<![a-z])[a-z]{28}(?![a-z])/gi, replacement: '[id]' },
  { pattern: /\b\d{6}\b/g, replacement: '[code]' },
];

/** Captures a frame's function name, line and column, and skips its file path. */
const STACK_FRAME_PATTERN = /^\s*at (\S+) \(.*:(\d+):(\d+)\)$/gm;

const errorLikeSchema = z.object({
  name: z.string().catch('Error'),
  message: z.string(),
  stack: z.string().catch(''),
});

type ErrorDescription = z.infer<typeof errorLikeSchema>;

/** The depth limit ends a cyclic chain. */
function getRootCause(error: unknown, depth = 0): unknown {
  if (!(error instanceof Error) || !error.cause || depth === MAX_CAUSE_DEPTH) return error;
  return getRootCause(error.cause, depth + 1);
}

function parseThrownValue(value: unknown): ErrorDescription {
  const error = errorLikeSchema.safeParse(value).data;
  if (error) return error;
  // An arbitrary object can be a user's record, so only its type is reported.
  const message = typeof value === 'string' ? value : `Thrown value of type ${typeof value}`;
  return { name: 'NonError', message, stack: '' };
}

function redactText(text: string, maxLength: number): string {
  // The first truncation bounds the matching time, and leaves a value that spans `maxLength` whole.
  let redactedText = text.slice(0, 2 * maxLength);
  for (const { pattern, replacement } of REDACTIONS) {
    redactedText = redactedText.replace(pattern, replacement);
  }
  return redactedText.slice(0, maxLength);
}

/** Keeps only what a source map needs: a stack repeats the message and holds installation paths. */
function redactStack(stack: string): string {
  const frames = Array.from(
    stack.matchAll(STACK_FRAME_PATTERN),
    ([, functionName, line, column]) => `at ${functionName} (bundle:${line}:${column})`,
  );
  return frames.join('\n').slice(0, MAX_ERROR_TEXT_LENGTH.stack);
}

/** Describes the root cause of `error` without emails, coordinates, tokens, uids or URLs. */
export function describeError(error: unknown): ErrorDescription {
  const { name, message, stack } = parseThrownValue(getRootCause(error));
  return {
    name: redactText(name, MAX_ERROR_TEXT_LENGTH.name),
    message: redactText(message, MAX_ERROR_TEXT_LENGTH.message),
    stack: redactStack(stack),
  };
}
