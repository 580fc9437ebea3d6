import { MAX_ERROR_TEXT_LENGTH } from '@crosspaws/domain/diagnostics/error-report';
import { redactPersonalData } from '@crosspaws/domain/diagnostics/redact-personal-data';
import { z } from 'zod';

const MAX_CAUSE_DEPTH = 5;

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
  return redactPersonalData(text.slice(0, 2 * maxLength)).slice(0, maxLength);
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
